import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { EmptyState } from '@/components/ui/empty-state';
import type { LogState } from '@/lib/hooks/log/useLogState';

import { ArchivedTargetsLink } from './ArchivedTargetsLink';

const CONTENT_BY_KIND = {
  skill: {
    icon: Sparkles,
    title: 'What are you working on?',
    message: 'Add a skill, then log each rep with one tap.',
  },
  group: {
    icon: Users,
    title: 'Who’s on the floor?',
    message: 'Add your stunt groups, then log each rep with one tap.',
  },
};

export function NoTargetsState({ state }: { state: LogState }): ReactElement {
  const { kind } = state;
  return (
    <ScrollBody>
      <EmptyState
        {...CONTENT_BY_KIND[kind]}
        action={{
          label: `Add ${kind}`,
          icon: Plus,
          onPress: () => router.navigate(`/target-editor?kind=${kind}`),
        }}
      >
        <ArchivedTargetsLink state={state} />
      </EmptyState>
    </ScrollBody>
  );
}

import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { openStatCard } from '@/components/cards/stats/openStatCard';
import { SessionContent } from '@/components/history/session/SessionContent';
import { closeScreen } from '@/components/layout/closeScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TitleBar } from '@/components/layout/TitleBar';
import { IconButton } from '@/components/ui/icon-button';
import { useSessionDetails } from '@/lib/hooks/history/useSessionDetails';
import { useNow } from '@/lib/hooks/useNow';
import { formatDay } from '@/lib/text/format';

export default function SessionRoute(): ReactElement {
  const { sessionId, recap } = useLocalSearchParams<{ sessionId: string; recap?: string }>();
  const state = useSessionDetails(sessionId);
  const now = useNow();
  const isRecap = recap === '1';
  const session = state.status === 'loaded' ? state.details.session : null;
  const title = session ? formatDay(session.startedAt, now, { withWeekday: true }) : 'Session';

  return (
    <ScreenFrame>
      <TitleBar
        title={isRecap ? 'Practice recap' : title}
        onBack={closeScreen}
        trailing={
          session && (
            <IconButton
              icon={Share}
              label="Share as a card"
              onPress={() => openStatCard({ kind: 'session', sessionId: session.id })}
            />
          )
        }
      />
      <SessionContent state={state} isRecap={isRecap} />
    </ScreenFrame>
  );
}

import { isSameDay } from 'date-fns/isSameDay';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { openRecap } from '@/components/log/openRecap';
import { Icon } from '@/components/ui/icon';
import { useNow } from '@/lib/hooks/useNow';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { useCurrentSession } from '@/lib/hooks/useStoredData';

import { StatusEmphasis, StatusRow } from './StatusRow';

/** Offers the recap of a session that was ended today, on this phone or another. */
export function NoSessionBar(): ReactElement {
  const now = useNow();
  const { data: session } = useCurrentSession(useActiveFolder().id);

  if (!session?.isEndedByUser || !isSameDay(session.endsAt, now)) {
    return (
      <StatusRow
        className="border border-border"
        icon={<Icon as={Pointer} color="accent" size={18} />}
      >
        Your first tap starts the session
      </StatusRow>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Session ended, see recap"
      className="active:opacity-70"
      onPress={() => openRecap(session.id)}
    >
      <StatusRow
        className="border border-border bg-card"
        icon={<Icon as={Flag} color="accent" size={18} />}
        trailing={<Icon as={ChevronRight} color="mutedForeground" size={18} />}
      >
        <StatusEmphasis>Session ended</StatusEmphasis> · See recap
      </StatusRow>
    </Pressable>
  );
}

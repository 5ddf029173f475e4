import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openStatCard } from '@/components/cards/stats/openStatCard';
import { OutcomeSummaryCard } from '@/components/dashboard/OutcomeSummaryCard';
import { RankingCard } from '@/components/dashboard/RankingCard';
import { SessionTape } from '@/components/tape/SessionTape';
import { Button } from '@/components/ui/button';
import { FigureTile } from '@/components/ui/figure-tile';
import { Text } from '@/components/ui/text';
import type { SessionDetails } from '@/lib/hooks/history/useSessionDetails';
import { useNow } from '@/lib/hooks/useNow';
import { useActiveFolder } from '@/lib/hooks/useSettings';
import { isSessionOpen } from '@/lib/sessions/mergeSessions';
import { formatElapsedTime, formatNumber, formatTimeOfDay } from '@/lib/text/format';

import { RecapBanner } from './RecapBanner';

interface SessionOverviewProps {
  details: SessionDetails;
  isRecap: boolean;
}

/** Everything above the list of reps. */
export function SessionOverview({ details, isRecap }: SessionOverviewProps): ReactElement {
  const { session, figures } = details;
  const folder = useActiveFolder();
  // During a practice this screen is opened to fix a mis-tap, so the reps stay near the top.
  const hasRanking = !isSessionOpen(session, useNow());
  return (
    <View className="gap-3 px-4 pb-2.5 pt-3">
      {isRecap && <RecapBanner hitRateDelta={figures.hitRateDelta} />}
      <OutcomeSummaryCard title={folder.name} counts={session.counts} />
      <View className="flex-row flex-wrap gap-2">
        <FigureTile
          label={`From ${formatTimeOfDay(session.startedAt)}`}
          value={formatElapsedTime(session.startedAt, session.lastRepAt)}
        />
        <FigureTile label="Best streak" value={formatNumber(figures.longestStreak)} />
      </View>
      {isRecap && (
        <Button
          label="Make a stat card"
          icon={Sparkles}
          variant="secondary"
          onPress={() => openStatCard({ kind: 'session', sessionId: session.id })}
        />
      )}
      <SessionTape folderId={folder.id} session={session} />
      {hasRanking && <RankingCard ranking={figures.ranking} />}
      <Text role="heading" variant="overline" className="pt-1.5">
        Reps, newest first
      </Text>
    </View>
  );
}

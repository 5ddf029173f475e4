import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { describeRep } from '@/lib/history/describeRep';
import { useSettings } from '@/lib/hooks/useSettings';
import { formatNumber, formatOutcomeCount } from '@/lib/text/format';
import { type OutcomeCounts, OUTCOMES } from '@/types/outcome';
import type { Rep } from '@/types/rep';
import type { NamedTarget } from '@/types/target';

import { TapeStrip } from './TapeStrip';

interface TapeViewerProps {
  reps: Rep[];
  counts: OutcomeCounts;
  targets: NamedTarget[];
}

/** The strip and the selected rep's details. It follows the newest rep until one is chosen. */
export function TapeViewer({ reps, counts, targets }: TapeViewerProps): ReactElement | null {
  const { labels } = useSettings();
  const [chosenRep, setChosenRep] = useState<Rep | null>(null);
  const selectedRep = reps.find(({ id }) => id === chosenRep?.id) ?? reps.at(-1);
  if (!selectedRep) return null;

  const selectedIndex = reps.indexOf(selectedRep);
  const { title, caption } = describeRep(selectedRep, targets, labels);
  const outcomeTotals = OUTCOMES.map((outcome) =>
    formatOutcomeCount(counts[outcome], outcome, labels),
  );

  function moveSelection(step: 1 | -1): void {
    const rep = reps[selectedIndex + step];
    if (!rep) return;
    setChosenRep(rep);
    const description = describeRep(rep, targets, labels);
    AccessibilityInfo.announceForAccessibility(`${description.title}, ${description.caption}`);
  }

  return (
    <>
      <TapeStrip
        reps={reps}
        selectedIndex={selectedIndex}
        summary={`Session tape: ${outcomeTotals.join(', ')}`}
        onSelect={setChosenRep}
      />
      <View className="flex-row items-center rounded-xl bg-muted">
        <IconButton
          icon={ChevronLeft}
          label="Previous rep"
          disabled={selectedIndex === 0}
          onPress={() => moveSelection(-1)}
        />
        <View accessible className="flex-1 py-2">
          <Text variant="overline" className="pb-0.5 text-center text-[11px]">
            {`Rep ${formatNumber(selectedIndex + 1)} of ${formatNumber(reps.length)}`}
          </Text>
          <Text variant="label" className="text-center text-[14px]">
            {title}
          </Text>
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Next rep"
          disabled={selectedIndex === reps.length - 1}
          onPress={() => moveSelection(1)}
        />
      </View>
    </>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { LogState } from '@/lib/hooks/log/useLogState';
import type { TargetActions } from '@/lib/hooks/log/useTargetActions';
import { SCREEN_PADDING } from '@/lib/theme/dimensions';

import { OPEN_MENU_ACTION } from './targetAccessibility';

interface SkillTagBarProps {
  state: LogState;
  actions: TargetActions;
  onOpenMenu: (skillId: string) => void;
}

/** Pressing a skill makes it the tag, and pressing it again clears the tag. */
export function SkillTagBar({ state, actions, onOpenMenu }: SkillTagBarProps): ReactElement {
  const { taggableSkills, skillTag } = state;
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);

  function scrollChipIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width > windowWidth) {
      scrollRef.current?.scrollTo({ x: layout.x - SCREEN_PADDING, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-4 pb-0.5 pt-2.5"
    >
      {taggableSkills.map(({ id, displayName }) => {
        const isSelected = id === skillTag?.id;
        return (
          <Chip
            key={id}
            label={displayName}
            selected={isSelected}
            accessibilityHint={isSelected ? 'Stops tagging reps' : 'Tags the next reps'}
            accessibilityActions={[OPEN_MENU_ACTION]}
            onAccessibilityAction={() => onOpenMenu(id)}
            onLayout={(event) => isSelected && scrollChipIntoView(event)}
            onPress={() => actions.selectSkillTag(isSelected ? null : id)}
            onLongPress={() => onOpenMenu(id)}
          />
        );
      })}
      <Chip
        label={taggableSkills.length === 0 ? 'Tag a skill' : 'Add skill'}
        icon={Plus}
        className="border-dashed border-muted-foreground/40 bg-transparent"
        onPress={() => router.navigate('/target-editor?kind=skill')}
      />
    </ScrollView>
  );
}

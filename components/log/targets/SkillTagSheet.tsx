import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Chip } from '@/components/ui/chip';
import type { LogState } from '@/lib/hooks/log/useLogState';
import type { TargetActions } from '@/lib/hooks/log/useTargetActions';

interface SkillTagSheetProps {
  state: LogState;
  actions: TargetActions;
  onClose: () => void;
}

export function SkillTagSheet({ state, actions, onClose }: SkillTagSheetProps): ReactElement {
  const { taggableSkills, skillTag } = state;

  function selectSkillTag(skillId: string | null): void {
    actions.selectSkillTag(skillId);
    onClose();
  }

  return (
    <ActionSheet
      open
      title="Which skill are they throwing?"
      description="The next reps are tagged with it, so you can see which group misses which skill."
      actions={[
        {
          label: 'Add skill',
          icon: Plus,
          onPress: () => router.navigate('/target-editor?kind=skill'),
        },
      ]}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-2">
        <Chip label="No skill" selected={skillTag === null} onPress={() => selectSkillTag(null)} />
        {taggableSkills.map(({ id, displayName }) => (
          <Chip
            key={id}
            label={displayName}
            selected={id === skillTag?.id}
            onPress={() => selectSkillTag(id)}
          />
        ))}
      </View>
    </ActionSheet>
  );
}

import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';

import { useCsvExport } from './useCsvExport';

interface ExportCsvButtonProps {
  folderId: string;
  includeSkills?: boolean;
}

export function ExportCsvButton({ folderId, includeSkills }: ExportCsvButtonProps): ReactElement {
  const { start, progress } = useCsvExport({ folderId, includeSkills });
  return (
    <View className="overflow-hidden rounded-[14px]">
      <Button
        label={includeSkills ? 'Export with skills' : 'Export CSV'}
        icon={Download}
        variant="secondary"
        loading={progress !== null}
        onPress={start}
      />
      {progress !== null && (
        <ProgressBar
          label="Exporting"
          fraction={progress}
          className="absolute inset-x-0 bottom-0 h-1 rounded-none"
        />
      )}
    </View>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { BackupRows } from '@/components/backup/BackupRows';
import { ExportAllRow } from '@/components/export/ExportAllRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListGroup, ListRow } from '@/components/ui/list';

import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { PreferenceGroups } from './PreferenceGroups';

export function SettingsScreen(): ReactElement {
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <ScreenFrame hasTabBar>
      <TitleBar title="Settings" />
      <ScrollBody contentContainerClassName="gap-6 pb-6 pt-4">
        <PreferenceGroups />
        <ListGroup
          title="Your data"
          footer="No account, no ads, no tracking. Backspot sends nothing unless you share it."
        >
          <BackupRows />
          <ExportAllRow />
        </ListGroup>
        <ListGroup title="About">
          <ListRow
            icon={ShieldCheck}
            label="Privacy"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow icon={Info} label="Version" value={Constants.expoConfig?.version} />
        </ListGroup>
        <ListGroup>
          <ListRow
            destructive
            icon={Trash}
            label="Delete all data"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </ListGroup>
      </ScrollBody>
      {isDeleteDialogOpen && <DeleteAllDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </ScreenFrame>
  );
}

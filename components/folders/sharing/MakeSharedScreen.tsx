import FolderIcon from 'lucide-react-native/icons/folder';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tally5 from 'lucide-react-native/icons/tally-5';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ModalFrame } from '@/components/layout/ModalFrame';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { useSyncMutation } from '@/lib/hooks/sync/useSync';
import { useSettings } from '@/lib/hooks/useSettings';
import { getErrorMessage } from '@/lib/services/errors';
import { shareFolder } from '@/lib/sync/sharing';
import { formatCount } from '@/lib/text/format';
import { type FolderWithSummary, getFolderMode } from '@/types/folder';

import { SharingEndedNotice } from '../SharingEndedNotice';

export function MakeSharedScreen({ folder }: { folder: FolderWithSummary }): ReactElement {
  const profile = useSettings();
  const { mutate, isPending, isSuccess, error } = useSyncMutation(shareFolder);
  const { repCount } = folder.summary;

  return (
    <ModalFrame title={folder.name}>
      <SharingEndedNotice folder={folder} />
      <EmptyState
        icon={Users}
        title="Log one practice together"
        message="Anyone you give the code to can see this folder and log into it."
        className="grow-0 gap-3 px-0 py-3"
      />
      <ListGroup
        title="What is sent to the server"
        footer="Your other folders, cards and settings stay on this phone. You can stop sharing at any time, but copies on other phones stay there."
      >
        <ListRow
          icon={FolderIcon}
          label="The folder’s name and mode"
          description={`It stays in ${getFolderMode(folder, profile)} mode for everyone.`}
        />
        <ListRow icon={ListChecks} label="Skills and groups" description="With their notes." />
        <ListRow
          icon={Tally5}
          label="Sessions and reps"
          description={
            repCount > 0
              ? `${formatCount(repCount, 'rep')} so far, and every new one.`
              : 'Every rep logged in this folder.'
          }
        />
        <ListRow
          icon={User}
          label="Names of the people logging"
          description={`Yours shows as ${profile.displayName}.`}
        />
      </ListGroup>
      {/* Not a pinned footer: on a small screen the whole list must come before the button. */}
      <View className="mt-auto gap-2 pt-2">
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        <Button
          label="Make shared"
          loading={isPending || isSuccess}
          onPress={() => mutate(folder.id)}
        />
      </View>
    </ModalFrame>
  );
}

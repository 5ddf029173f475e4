import Cloud from 'lucide-react-native/icons/cloud';
import ImageIcon from 'lucide-react-native/icons/image';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closeScreen } from '@/components/layout/closeScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const STATEMENTS = [
  {
    icon: ShieldCheck,
    title: 'No account, no ads, no tracking',
    body: 'Backspot never asks for your email, phone number, contacts or location.',
  },
  {
    icon: Smartphone,
    title: 'Your reps stay on this phone',
    body: 'Backspot sends nothing until you share or join a folder. Exports, backups and card images go only where you send them. On iPhone, your own iCloud or computer backup includes your Backspot data.',
  },
  {
    icon: Cloud,
    title: 'What a shared folder sends',
    body: 'Its name, skills, groups, notes, sessions and reps, plus your display name and a random ID for this phone. Anyone with the join code can see the folder and log to it.',
  },
  {
    icon: Trash,
    title: 'Taking it back',
    body: 'When the owner stops sharing a folder or deletes it, the server’s copy is erased. Copies already on other phones stay there.',
  },
  {
    icon: ImageIcon,
    title: 'Photos',
    body: 'Backspot asks to add a card to your photos when you save one. It never reads your library.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenFrame>
      <TitleBar title="Privacy" onBack={closeScreen} />
      <ScrollBody>
        {STATEMENTS.map(({ icon, title, body }) => (
          <Card key={title} className="flex-row gap-3">
            <Icon as={icon} color="accent" />
            <View className="flex-1 gap-1">
              <Text role="heading" variant="label">
                {title}
              </Text>
              <Text className="text-muted-foreground">{body}</Text>
            </View>
          </Card>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}

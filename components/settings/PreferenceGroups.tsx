import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { setMonth } from 'date-fns/setMonth';
import { router } from 'expo-router';
import range from 'lodash/range';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleUser from 'lucide-react-native/icons/circle-user';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShowError } from '@/components/layout/useShowError';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useActiveFolder, useSettings } from '@/lib/hooks/useSettings';
import { updateProfile, type ProfileChanges } from '@/lib/services/profile';
import { OUTCOMES } from '@/types/outcome';

import { ModePicker } from './ModePicker';
import { OptionPickerRow } from './OptionPickerRow';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
const MONTH_INDEXES = range(12);

function formatWeekday(weekdayIndex: number): string {
  return format(setDay(new Date(), weekdayIndex), 'EEEE');
}

function formatMonth(monthIndex: number): string {
  return format(setMonth(new Date(), monthIndex), 'MMMM');
}

export function PreferenceGroups(): ReactElement {
  const settings = useSettings();
  const folder = useActiveFolder();
  const showError = useShowError();
  const { mutate } = useServiceMutation(updateProfile);

  function saveChanges(changes: ProfileChanges): void {
    mutate(changes, { onError: showError });
  }

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="overline">
          Mode
        </Text>
        <ModePicker value={settings.mode} onChange={(mode) => saveChanges({ mode })} />
        <Text variant="caption">
          {folder.sharing
            ? `${folder.name} is shared, so it stays in ${folder.sharing.mode} mode. This applies to your private folders.`
            : 'Switching changes what Log shows and deletes nothing.'}
        </Text>
      </View>

      <ListGroup title="Logging">
        <ListRow
          icon={CircleUser}
          label="Display name"
          value={settings.displayName}
          onPress={() => router.navigate('/settings/display-name')}
        />
        <ListRow
          icon={Tag}
          label="Outcome labels"
          description={OUTCOMES.map((outcome) => settings.labels[outcome]).join(' · ')}
          onPress={() => router.navigate('/settings/outcome-labels')}
        />
      </ListGroup>

      <ListGroup title="Dashboard">
        <OptionPickerRow
          icon={CalendarDays}
          label="Week starts on"
          description="“This week” counts reps from this day."
          options={WEEKDAY_INDEXES}
          value={settings.weekStart}
          formatOption={formatWeekday}
          onChange={(weekStart) => saveChanges({ weekStart })}
        />
        <OptionPickerRow
          icon={CalendarRange}
          label="Season starts in"
          description="A season runs for 12 months."
          options={MONTH_INDEXES}
          value={settings.seasonStartMonth}
          formatOption={formatMonth}
          onChange={(seasonStartMonth) => saveChanges({ seasonStartMonth })}
        />
      </ListGroup>

      <ListGroup title="Cards">
        <ListRow
          icon={EyeOff}
          label="Hide Dubious cards"
          description="The joke cards that falls earn"
          trailing={
            <Switch
              label="Hide Dubious cards"
              checked={settings.hideDubiousCards}
              onCheckedChange={(hideDubiousCards) => saveChanges({ hideDubiousCards })}
            />
          }
        />
      </ListGroup>
    </>
  );
}

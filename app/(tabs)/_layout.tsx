import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fontFamilies } from '@/lib/theme/tokens';
import { useThemeColors } from '@/lib/theme/useThemeColors';

const TAB_BAR_HEIGHT = 54;

const TABS = [
  { name: 'index', title: 'Log', Glyph: CirclePlus },
  { name: 'dashboard', title: 'Dashboard', Glyph: ChartLine },
  { name: 'cards', title: 'Cards', Glyph: GalleryVerticalEnd },
  { name: 'settings', title: 'Settings', Glyph: Settings },
];

export default function TabsLayout(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.mutedForeground,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamilies.medium,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopWidth: 1,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ color }) => <Glyph color={color} size={24} />,
          }}
        />
      ))}
    </Tabs>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useLogLayout } from '@/components/log/useLogLayout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatHitRate } from '@/lib/text/format';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { TargetKind } from '@/types/target';

const TILE_CLASSES =
  'flex-row items-center gap-1 rounded-[14px] border px-3 py-1 active:opacity-70';

interface TargetTileProps extends PressableProps {
  name: string;
  hitRate: number | null;
  isActive: boolean;
}

export function TargetTile({ name, hitRate, isActive, ...props }: TargetTileProps): ReactElement {
  const { isCompact, tileHeight } = useLogLayout();
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-valuetext={hitRate === null ? undefined : formatHitRate(hitRate)}
      aria-selected={isActive}
      className={mergeClasses(
        TILE_CLASSES,
        isActive
          ? 'border-2 border-accent bg-selected px-[11px] py-[3px]'
          : 'border-border bg-card',
      )}
      style={{ minHeight: tileHeight }}
      {...props}
    >
      <Text
        variant="label"
        className={mergeClasses('min-w-0 flex-1', isCompact ? 'text-[14px]' : 'text-[15px]')}
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {formatHitRate(hitRate)}
      </Text>
    </Pressable>
  );
}

export function AddTargetTile({ kind }: { kind: TargetKind }): ReactElement {
  const { tileHeight } = useLogLayout();
  const label = `Add ${kind}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(TILE_CLASSES, 'gap-1.5 border-dashed border-muted-foreground/40')}
      style={{ minHeight: tileHeight }}
      onPress={() => router.navigate(`/target-editor?kind=${kind}`)}
    >
      <Icon as={Plus} color="accent" size={18} />
      <Text variant="label" className="flex-1 text-accent" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}

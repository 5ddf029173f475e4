import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { SkillTable } from '@/lib/stats/skillTable';

import { HeatmapCell, HeatmapLegend } from './HeatmapCell';
import { getColumnsPerSection } from './skillColumns';

/** The screen's padding and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 66;
const NAME_COLUMN_WIDTH = 92;
const MAX_FONT_SCALE = 1.4;

interface TableSectionProps {
  table: SkillTable;
  startIndex: number;
  columnCount: number;
  /** 0 hides the group names. */
  nameWidth: number;
}

function TableSection({
  table,
  startIndex,
  columnCount,
  nameWidth,
}: TableSectionProps): ReactElement {
  const endIndex = startIndex + columnCount;
  const columnStyle = { width: `${100 / columnCount}%` } as const;
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row items-end" style={{ marginLeft: nameWidth }}>
        {table.skills.slice(startIndex, endIndex).map((skill) => (
          <Text
            key={skill.id}
            variant="caption"
            className="px-0.5 text-center text-xs"
            style={columnStyle}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {skill.name}
          </Text>
        ))}
      </View>
      {table.rows.map(({ group, cells }) => (
        <View key={group.id} className="flex-row">
          {nameWidth > 0 && (
            <View aria-hidden className="justify-center pr-1" style={{ width: nameWidth }}>
              <Text className="font-semibold text-sm" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {group.name}
              </Text>
            </View>
          )}
          <View className="flex-1 flex-row">
            {cells.slice(startIndex, endIndex).map(({ skill, counts }) => (
              <View key={skill.id} className="px-0.5" style={columnStyle}>
                <HeatmapCell label={`${group.name}, ${skill.name}`} counts={counts} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

interface SkillTableCardProps {
  table: SkillTable;
  /** On the screen of one group, whose title already names it. */
  isSingleGroup: boolean;
}

export function SkillTableCard({ table, isSingleGroup }: SkillTableCardProps): ReactElement {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const nameWidth = isSingleGroup ? 0 : NAME_COLUMN_WIDTH * fontScale;
  const columnCount = getColumnsPerSection(
    table.skills.map(({ name }) => name),
    dimensions.width - HORIZONTAL_INSET - nameWidth,
    fontScale,
  );
  return (
    <Card className="gap-3">
      <CardHeading title={isSingleGroup ? 'Hit rate by skill' : 'Groups by skill'} />
      {range(0, table.skills.length, columnCount).map((startIndex) => (
        <TableSection
          key={startIndex}
          table={table}
          startIndex={startIndex}
          columnCount={columnCount}
          nameWidth={nameWidth}
        />
      ))}
      <HeatmapLegend />
    </Card>
  );
}

import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useEffectiveCardWidth } from '@/lib/hooks/layout/useEffectiveCardWidth';
import { useIsNarrowLayout } from '@/lib/hooks/layout/useIsNarrowLayout';
import type { SkillTable } from '@/lib/stats/skillTable';

import { HeatmapCell, HeatmapLegend } from './HeatmapCell';
import { getColumnsPerSection } from './skillColumns';

const NAME_COLUMN_WIDTH = 92;
/** What two lines of the name column hold. */
const MAX_NAME_COLUMN_LENGTH = 20;

interface TableSectionProps {
  table: SkillTable;
  startIndex: number;
  columnCount: number;
  showsGroupNames: boolean;
  /** With 0, each group's name is above its cells. */
  nameColumnWidth: number;
}

function TableSection({
  table,
  startIndex,
  columnCount,
  showsGroupNames,
  nameColumnWidth,
}: TableSectionProps): ReactElement {
  const endIndex = startIndex + columnCount;
  const columnStyle = { width: `${100 / columnCount}%` } as const;
  const hasNameColumn = nameColumnWidth > 0;
  return (
    <View className="gap-1">
      <View aria-hidden style={{ marginLeft: nameColumnWidth }}>
        <View className="-mx-0.5 flex-row items-end">
          {table.skills.slice(startIndex, endIndex).map(({ id, name }) => (
            <Text
              key={id}
              variant="caption"
              className="px-0.5 text-center text-xs"
              style={columnStyle}
            >
              {name}
            </Text>
          ))}
        </View>
      </View>
      {table.rows.map(({ group, cells }) => (
        <View key={group.id} className="flex-row flex-wrap items-center">
          {showsGroupNames && (
            <Text
              aria-hidden
              className="py-1 pr-2 font-semibold text-sm"
              style={{ width: hasNameColumn ? nameColumnWidth : '100%' }}
            >
              {group.name}
            </Text>
          )}
          <View className="-mx-0.5 grow basis-1/2 flex-row">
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
  const { fontScale } = useWindowDimensions();
  const effectiveWidth = useEffectiveCardWidth();
  const isNarrow = useIsNarrowLayout();
  const hasLongName = table.rows.some(({ group }) => group.name.length > MAX_NAME_COLUMN_LENGTH);
  const nameColumnWidth = isSingleGroup || isNarrow || hasLongName ? 0 : NAME_COLUMN_WIDTH;
  const skillNames = table.skills.map(({ name }) => name);
  const columnCount = getColumnsPerSection(skillNames, effectiveWidth - nameColumnWidth);
  return (
    <Card className="gap-3">
      <CardHeading title={isSingleGroup ? 'Hit rate by skill' : 'Groups by skill'} />
      {range(0, table.skills.length, columnCount).map((startIndex) => (
        <TableSection
          key={startIndex}
          table={table}
          startIndex={startIndex}
          columnCount={columnCount}
          showsGroupNames={!isSingleGroup}
          nameColumnWidth={nameColumnWidth * fontScale}
        />
      ))}
      <HeatmapLegend />
    </Card>
  );
}

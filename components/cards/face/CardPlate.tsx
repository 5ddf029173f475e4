import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/face/CardText';
import { FINISHES, PLATE_MUTED_TEXT_COLOR } from '@/components/cards/face/finishes';
import type { CardContent } from '@/lib/cards/cardContent';

/** The longest title that fits on one line at full size. */
const FULL_SIZE_TITLE_LENGTH = 14;
/** The most characters that the stat labels can total and still fit in one row. */
const ONE_ROW_LABELS_LENGTH = 38;

function getTitleScale(title: string, minimumScale: number): number {
  return Math.max(minimumScale, Math.min(1, FULL_SIZE_TITLE_LENGTH / title.length));
}

/** Non-breaking spaces make a long line wrap between footnotes and not inside one. */
function joinFootnotes(footnotes: string[]): string {
  return footnotes.map((footnote) => footnote.replaceAll(' ', '\u00a0')).join(' · ');
}

interface PlateProps {
  content: CardContent;
  unit: number;
}

/** Long text wraps and makes the plate taller, so nothing on it is ever truncated. */
export function CardPlate({ content, unit }: PlateProps): ReactElement {
  const labelsLength = content.stats?.map(({ label }) => label).join('').length ?? 0;
  return (
    <View style={{ padding: 5 * unit, paddingTop: 3.5 * unit, gap: 3 * unit }}>
      <View>
        <CardText variant="display" size={12 * unit * getTitleScale(content.title, 0.62)}>
          {content.title}
        </CardText>
        <CardText size={4.6 * unit} color={FINISHES[content.finish].foregroundColor}>
          {content.subtitle}
        </CardText>
      </View>
      {content.stats && (
        <View style={[styles.stats, { columnGap: 3 * unit, rowGap: unit }]}>
          {content.stats.map(({ label, value }) => (
            <View key={label} style={labelsLength > ONE_ROW_LABELS_LENGTH && styles.twoColumnStat}>
              <CardText variant="display" size={7 * unit}>
                {value}
              </CardText>
              <CardText size={3.3 * unit} color={PLATE_MUTED_TEXT_COLOR}>
                {label}
              </CardText>
            </View>
          ))}
        </View>
      )}
      <View style={[styles.footer, { gap: 2 * unit }]}>
        <CardText size={3.4 * unit} color={PLATE_MUTED_TEXT_COLOR} style={styles.footnote}>
          {joinFootnotes(content.footnotes)}
        </CardText>
        <CardText variant="display" size={4.4 * unit}>
          Backspot
        </CardText>
      </View>
    </View>
  );
}

export function CompactCardPlate({ content, unit }: PlateProps): ReactElement {
  return (
    <View style={{ paddingHorizontal: 5 * unit, paddingTop: 4 * unit, paddingBottom: 5 * unit }}>
      <CardText variant="display" size={13 * unit * getTitleScale(content.title, 0.82)}>
        {content.title}
      </CardText>
      <CardText size={10 * unit} color={FINISHES[content.finish].foregroundColor}>
        {content.badge}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  twoColumnStat: { width: '48%' },
  footer: { flexDirection: 'row', alignItems: 'flex-end' },
  footnote: { flex: 1 },
});

const COLUMN_GAP = 4;
const MIN_COLUMN_WIDTH = 48;
/** The mean advance of a character in a column heading. */
const CHARACTER_WIDTH = 6.4;
const MAX_HEADING_LINE_COUNT = 3;

function estimateHeadingLength(name: string): number {
  const wordLengths = name.split(/[\s-]/).map((word) => word.length);
  return Math.max(name.length / MAX_HEADING_LINE_COUNT, ...wordLengths);
}

/**
 * The number of skills in each section of the table. Skills that do not fit in `availableWidth`
 * without breaking a word continue in further sections of about equal size.
 */
export function getColumnsPerSection(
  skillNames: readonly string[],
  availableWidth: number,
): number {
  const headingWidth = Math.max(...skillNames.map(estimateHeadingLength)) * CHARACTER_WIDTH;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, headingWidth) + COLUMN_GAP;
  const maxColumnCount = Math.max(1, Math.floor(availableWidth / columnWidth));
  const sectionCount = Math.ceil(skillNames.length / maxColumnCount);
  return Math.ceil(skillNames.length / sectionCount);
}

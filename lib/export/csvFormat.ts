import Papa from 'papaparse';

import type { OutcomeLabels } from '@/types/profile';
import type { Rep } from '@/types/rep';
import type { NamedTarget } from '@/types/target';

import { formatLocalTimestamp } from './localTimestamp';

const COLUMNS = [
  'folder',
  'session_start',
  'timestamp',
  'target',
  'kind',
  'outcome',
  'label',
  'logged_by',
];

const LINE_BREAK = '\r\n';

/**
 * Text that a spreadsheet would evaluate: a formula, or a name such as the "2-2-1" pyramid, which
 * would become a date. Papa Parse's default pattern misses a formula that holds a line break.
 */
const EVALUATED_TEXT_PATTERN = /^(?:[=+\-@＝＋－＠\t\r\n]|\d+(?:[-/:]\d+)+$)/;

/** The values that all rows of one session share. */
export interface CsvRowContext {
  folderName: string;
  /** Already formatted as a local timestamp. */
  sessionStart: string;
  targetsById: ReadonlyMap<string, NamedTarget>;
}

export interface CsvRow {
  rep: Rep;
  context: CsvRowContext;
}

interface CsvOptions {
  labels: OutcomeLabels;
  includeSkills: boolean;
}

function formatLines(lines: string[][]): string {
  const config = { newline: LINE_BREAK, escapeFormulae: EVALUATED_TEXT_PATTERN };
  return Papa.unparse(lines, config) + LINE_BREAK;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader({ includeSkills }: CsvOptions): string {
  return Papa.BYTE_ORDER_MARK + formatLines([includeSkills ? [...COLUMNS, 'skill'] : COLUMNS]);
}

export function formatCsvRows(rows: CsvRow[], { labels, includeSkills }: CsvOptions): string {
  const lines = rows.map(({ rep, context: { folderName, sessionStart, targetsById } }) => {
    const target = targetsById.get(rep.targetId);
    const cells = [
      folderName,
      sessionStart,
      formatLocalTimestamp(rep.at),
      target?.displayName ?? '',
      target?.kind ?? '',
      rep.outcome,
      labels[rep.outcome],
      rep.loggedByName,
    ];
    if (includeSkills) cells.push(targetsById.get(rep.skillId ?? '')?.displayName ?? '');
    return cells;
  });
  return formatLines(lines);
}

import { unparse } from 'papaparse';
import type { DayAnnotation, TaggedEpisode } from '~/domain/annotations';
import type { DailySummary, MonitorEvent, Reading } from '~/domain/records';
import { formatIsoTime, type LocalDate } from '~/domain/time';

const LINE_BREAK = '\r\n';

/** Papa Parse's own pattern misses a formula that follows a space or contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text such as `7/10`, which a spreadsheet would turn into a date or a number. */
const NUMERIC_PATTERN = /^[\d\s.,:/%-]+$/;

/** Maps each column name, in order, to the function that reads its cell. Null is an empty cell. */
export type CsvTable<Row> = Record<string, (row: Row) => string | number | boolean | null>;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export const RECORD_TABLE: CsvTable<Reading | MonitorEvent> = {
  ts: formatIsoTime,
  bpm: (record) => record.bpm,
  type: (record) => ('type' in record ? record.type : 'reading'),
  effectiveLimit: (record) => record.effectiveLimit,
};

export const SUMMARY_TABLE: CsvTable<DailySummary> = {
  date: (summary) => summary.date,
  minutesAbove: (summary) => roundToHundredths(summary.minutesAbove),
  minutesMonitored: (summary) => roundToHundredths(summary.minutesMonitored),
  budgetMin: (summary) => summary.budgetMin,
  limitBpm: (summary) => summary.limitBpm,
  restingBpm: (summary) => summary.restingBpm,
};

export const EPISODE_TABLE: CsvTable<TaggedEpisode> = {
  startAbove: ({ startAbove, utcOffsetMin }) => formatIsoTime({ ts: startAbove, utcOffsetMin }),
  backUnder: ({ backUnder, utcOffsetMin }) => formatIsoTime({ ts: backUnder, utcOffsetMin }),
  peakBpm: (episode) => episode.peakBpm,
  aboveSec: (episode) => episode.aboveSec,
  recoverySec: (episode) => episode.recoverySec,
  peakRecoverySec: (episode) => episode.peakRecoverySec,
  tag: (episode) => episode.tag,
};

export const NOTE_TABLE: CsvTable<DayAnnotation & { date: LocalDate }> = {
  date: (day) => day.date,
  hasPem: (day) => day.hasPem,
  note: (day) => day.note.trim().replace(NUMERIC_PATTERN, (note) => `'${note}`),
};

function formatLines(lines: unknown[][]): string {
  if (lines.length === 0) return '';
  return unparse(lines, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK;
}

export function formatCsvHeader<Row>(table: CsvTable<Row>): string {
  return formatLines([Object.keys(table)]);
}

/** Formats complete lines. Text that a spreadsheet would run as a formula is escaped. */
export function formatCsvRows<Row>(table: CsvTable<Row>, rows: readonly Row[]): string {
  const cellReaders = Object.values(table);
  return formatLines(rows.map((row) => cellReaders.map((readCell) => readCell(row))));
}

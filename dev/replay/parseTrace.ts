import { isValid, parseISO } from 'date-fns';
import Papa from 'papaparse';
import { MS_PER_DAY } from '~/domain/time';
import type { Trace, TraceRow } from './trace';

const MAX_SPAN_DAYS = 366;
const DATE_TIME_PATTERN =
  /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}(:?\d{2})?)?$/;
const NUMBER_PATTERN = /^\d+(\.\d+)?$/;

function createRowError(
  rowNumber: number,
  column: string,
  text: string,
  expectation: string,
): Error {
  return new Error(
    `row ${rowNumber}: ${column} (${JSON.stringify(text.slice(0, 80))}) must be ${expectation}`,
  );
}

/** A time without an offset is in the process's time zone. */
function parseTimestamp(text: string, rowNumber: number): number {
  const date = parseISO(text);
  if (DATE_TIME_PATTERN.test(text) && isValid(date) && date.getTime() >= 0) return date.getTime();
  throw createRowError(rowNumber, 'ts', text, 'an ISO 8601 time, such as 2027-01-09T10:00:00Z');
}

function parseNumber(text: string, column: string, rowNumber: number): number {
  if (NUMBER_PATTERN.test(text)) return Number(text);
  throw createRowError(rowNumber, column, text, 'a non-negative number, such as 72');
}

/** Returns the rows that are not blank, with trimmed cells. Row numbers count from 1, as in an editor. */
function parseTable(csv: string): { rowNumber: number; cells: string[] }[] {
  const { delimiter } = Papa.parse(csv, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse<string[]>(csv, {
    delimiter,
    transform: (cell) => cell.trim(),
  });
  if (errors[0]) throw new Error(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Parses a `ts,bpm,steps` CSV. `steps` is optional, and other columns are ignored. */
export function parseTrace(csv: string): Trace {
  const [header, ...tableRows] = parseTable(csv);
  if (!header) throw new Error('the file is empty; expected the header ts,bpm,steps');
  const columns = header.cells.map((cell) => cell.toLowerCase());
  for (const column of ['ts', 'bpm']) {
    if (columns.filter((name) => name === column).length === 1) continue;
    throw createRowError(
      header.rowNumber,
      'the header',
      header.cells.join(),
      `UTF-8 text with one ${column} column`,
    );
  }

  const rows: TraceRow[] = [];
  for (const { rowNumber, cells } of tableRows) {
    const getCell = (column: string) => cells[columns.indexOf(column)] ?? '';
    if (cells.slice(columns.length).some(Boolean)) {
      throw new Error(
        `row ${rowNumber}: has ${cells.length} fields, but the header has ${columns.length}`,
      );
    }
    const ts = parseTimestamp(getCell('ts'), rowNumber);
    if (ts <= (rows.at(-1)?.ts ?? -Infinity)) {
      throw createRowError(rowNumber, 'ts', getCell('ts'), 'later than the ts of the previous row');
    }
    if (ts - (rows[0]?.ts ?? ts) > MAX_SPAN_DAYS * MS_PER_DAY) {
      throw createRowError(
        rowNumber,
        'ts',
        getCell('ts'),
        `within ${MAX_SPAN_DAYS} days of the first row`,
      );
    }
    const bpm = parseNumber(getCell('bpm'), 'bpm', rowNumber);
    rows.push({ ts, bpm, stepCount: parseNumber(getCell('steps') || '0', 'steps', rowNumber) });
  }

  const [firstRow, ...otherRows] = rows;
  if (!firstRow) throw new Error('the file has no row after its header');
  return [firstRow, ...otherRows];
}

import { isValid, parseISO } from 'date-fns';
import Papa from 'papaparse';
import { MS_PER_DAY } from '~/domain/time';
import type { Trace, TraceRow } from './trace';

const MAX_SPAN_DAYS = 366;
const MAX_QUOTED_LENGTH = 80;
const DATE_TIME_PATTERN =
  /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}(:?\d{2})?)?$/;
const NUMBER_PATTERN = /^\d+(\.\d+)?(e[+-]?\d{1,2})?$/i;

interface TableRow {
  /** Counts from 1, as in an editor. */
  rowNumber: number;
  cells: string[];
}

interface Field {
  rowNumber: number;
  name: string;
  text: string;
}

function createFieldError({ rowNumber, name, text }: Field, expectation: string): Error {
  const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
  return new Error(`row ${rowNumber}: ${name} (${quotedText}) must be ${expectation}`);
}

/** A time without an offset is in the process's time zone. */
function parseTimestamp(field: Field): number {
  const date = parseISO(field.text);
  if (!DATE_TIME_PATTERN.test(field.text) || !isValid(date) || date.getTime() < 0) {
    throw createFieldError(field, 'an ISO 8601 time, such as 2027-01-09T10:00:00Z');
  }
  return date.getTime();
}

function parseNumber(field: Field): number {
  if (NUMBER_PATTERN.test(field.text)) return Number(field.text);
  throw createFieldError(field, 'a non-negative number, such as 72');
}

/** Returns the rows that are not blank, with trimmed cells. */
function parseTable(csv: string): TableRow[] {
  // Papa Parse expects one kind of line ending in a file.
  const text = csv.replaceAll('\r\n', '\n');
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => cell.trim(),
  });
  if (errors[0]) throw new Error(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Returns the column names in lower case. */
function parseHeader({ rowNumber, cells }: TableRow): string[] {
  const columns = cells.map((cell) => cell.toLowerCase());
  const header = { rowNumber, name: 'the header', text: cells.join() };
  const countColumns = (name: string) => columns.filter((column) => column === name).length;

  if (countColumns('ts') !== 1) throw createFieldError(header, 'UTF-8 text with one ts column');
  if (countColumns('bpm') !== 1) throw createFieldError(header, 'UTF-8 text with one bpm column');
  if (countColumns('steps') > 1) throw createFieldError(header, 'limited to one steps column');
  return columns;
}

function parseRow(
  { rowNumber, cells }: TableRow,
  columns: string[],
  earlierRows: TraceRow[],
): TraceRow {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(
      `row ${rowNumber}: has ${cells.length} fields, but the header has ${columns.length}`,
    );
  }
  const getField = (name: string) => ({
    rowNumber,
    name,
    text: cells[columns.indexOf(name)] ?? '',
  });

  const tsField = getField('ts');
  const ts = parseTimestamp(tsField);
  const firstRow = earlierRows.at(0);
  const previousRow = earlierRows.at(-1);
  if (previousRow && ts <= previousRow.ts) {
    throw createFieldError(tsField, 'later than the ts of the previous row');
  }
  if (firstRow && ts - firstRow.ts > MAX_SPAN_DAYS * MS_PER_DAY) {
    throw createFieldError(tsField, `within ${MAX_SPAN_DAYS} days of the first row`);
  }

  const bpm = parseNumber(getField('bpm'));
  const stepsField = getField('steps');
  return { ts, bpm, stepCount: stepsField.text === '' ? 0 : parseNumber(stepsField) };
}

/** Parses a `ts,bpm,steps` CSV. `steps` is optional, and other columns are ignored. */
export function parseTrace(csv: string): Trace {
  const [header, ...tableRows] = parseTable(csv);
  if (!header) throw new Error('the file is empty; expected the header ts,bpm,steps');
  const columns = parseHeader(header);

  const rows: TraceRow[] = [];
  for (const tableRow of tableRows) rows.push(parseRow(tableRow, columns, rows));

  const [firstRow, ...otherRows] = rows;
  if (!firstRow) throw new Error('the file has no row after its header');
  return [firstRow, ...otherRows];
}

import { strToU8, Zip, ZipDeflate } from 'fflate';
import { attachTags, hasNote } from '~/domain/annotations';
import type { DayOverview } from '~/domain/dayLog';
import { getTimeOfDayMs, MS_PER_DAY, type LocalDate } from '~/domain/time';
import type { AnnotationReader } from '../storage/annotationStore';
import type { LogReader } from '../storage/logReader';
import {
  EPISODE_TABLE,
  formatCsvHeader,
  formatCsvRows,
  NOTE_TABLE,
  RECORD_TABLE,
  SUMMARY_TABLE,
  type CsvTable,
} from './csvTables';
import { iterateDayRecords } from './dayRecords';

/** The fastest level. The rows repeat so much that higher levels save little. */
const DEFLATE_LEVEL = 1;
const CHUNK_OVERVIEW_COUNT = 10;
/** Without it, Excel reads text that is not ASCII in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Each step writes one chunk and yields the fraction of the export that is done, from 0 to 1. */
type ExportSteps = Generator<number, void>;

export type ByteSink = (bytes: Uint8Array) => void;
type TextSink = (text: string) => void;

interface ExportSource {
  log: LogReader;
  dates: readonly LocalDate[];
  annotations: AnnotationReader;
  annotatedDates: readonly LocalDate[];
}

function* writeDayRows(source: ExportSource, date: LocalDate, writeText: TextSink): ExportSteps {
  const dayIndex = source.dates.indexOf(date);
  for (const records of iterateDayRecords(source.log, date)) {
    writeText(formatCsvRows(RECORD_TABLE, records));
    const lastRecord = records.at(-1);
    const dayFraction = lastRecord ? getTimeOfDayMs(lastRecord) / MS_PER_DAY : 1;
    yield (dayIndex + dayFraction) / source.dates.length;
  }
}

function* writeOverviewRows<Row>(
  { log, dates }: ExportSource,
  table: CsvTable<Row>,
  getRows: (overview: DayOverview) => readonly Row[],
  writeText: TextSink,
): ExportSteps {
  for (const [dayIndex, date] of dates.entries()) {
    if (dayIndex % CHUNK_OVERVIEW_COUNT === 0) yield 1;
    writeText(formatCsvRows(table, log.loadOverviews(date, date).flatMap(getRows)));
  }
}

function* writeNoteRows(
  { annotations, annotatedDates }: ExportSource,
  writeText: TextSink,
): ExportSteps {
  for (const [dayIndex, date] of annotatedDates.entries()) {
    if (dayIndex % CHUNK_OVERVIEW_COUNT === 0) yield 1;
    const day = { date, ...annotations.loadAnnotation(date) };
    if (day.hasPem || hasNote(day)) writeText(formatCsvRows(NOTE_TABLE, [day]));
  }
}

function* writeCsv(source: ExportSource, writeBytes: ByteSink): ExportSteps {
  const writeText = (text: string) => writeBytes(strToU8(text));
  writeText(formatCsvHeader(RECORD_TABLE));
  for (const date of source.dates) yield* writeDayRows(source, date, writeText);
}

function* writeZipEntry(
  zip: Zip,
  path: string,
  header: string,
  writeRows: (writeText: TextSink) => ExportSteps,
): ExportSteps {
  const entry = new ZipDeflate(path, { level: DEFLATE_LEVEL });
  zip.add(entry);
  const writeText = (text: string) => entry.push(strToU8(text));
  writeText(header);
  yield* writeRows(writeText);
  entry.push(new Uint8Array(), true);
}

function* writeZip(source: ExportSource, writeBytes: ByteSink): ExportSteps {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writeBytes(bytes);
  });
  for (const date of source.dates) {
    yield* writeZipEntry(zip, `days/${date}.csv`, formatCsvHeader(RECORD_TABLE), (writeText) =>
      writeDayRows(source, date, writeText),
    );
  }
  yield* writeZipEntry(zip, 'summaries.csv', formatCsvHeader(SUMMARY_TABLE), (writeText) =>
    writeOverviewRows(source, SUMMARY_TABLE, ({ summary }) => [summary], writeText),
  );
  const listEpisodes = ({ summary, episodes }: DayOverview) =>
    attachTags(episodes, source.annotations.loadAnnotation(summary.date));
  yield* writeZipEntry(zip, 'episodes.csv', formatCsvHeader(EPISODE_TABLE), (writeText) =>
    writeOverviewRows(source, EPISODE_TABLE, listEpisodes, writeText),
  );
  yield* writeZipEntry(
    zip,
    'notes.csv',
    BYTE_ORDER_MARK + formatCsvHeader(NOTE_TABLE),
    (writeText) => writeNoteRows(source, writeText),
  );
  zip.end();
}

/** Keyed by file extension. */
export const EXPORT_FORMATS = {
  csv: { mimeType: 'text/csv', writeLog: writeCsv },
  zip: { mimeType: 'application/zip', writeLog: writeZip },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

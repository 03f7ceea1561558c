import type { LogScope } from '~/domain/records';
import type { Localizer } from '~/i18n/localizer';
import type { ExportFormat } from '~/services/export/exportFormats';

const BYTES_PER_KB = 1000;
const KB_PER_MB = 1000;

/** A spreadsheet holds 1,048,576 rows, and a day can have 30,000 readings or more. */
const MAX_SPREADSHEET_DAY_COUNT = 30;

export function formatFileSize(byteCount: number, { t }: Localizer): string {
  const sizeKb = Math.ceil(byteCount / BYTES_PER_KB);
  if (sizeKb < KB_PER_MB) return t('exportLog.kilobytes', { size: sizeKb });
  return t('exportLog.megabytes', { size: (sizeKb / KB_PER_MB).toFixed(1) });
}

/** Returns whether the export may have more rows than a spreadsheet opens. */
export function isLargeCsv(scope: LogScope, format: ExportFormat, logDayCount: number): boolean {
  return scope.type === 'all' && format === 'csv' && logDayCount > MAX_SPREADSHEET_DAY_COUNT;
}

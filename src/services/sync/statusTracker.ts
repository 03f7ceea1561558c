import { isSameValue } from '~/domain/fieldMerge';
import { APP_STORE_ID, type ValueStore } from '../storage/valueStore';
import { statusReportSchema, type StatusReport } from './messages';

const REPORT_KEY = 'statusReport';

/**
 * Keeps the watch's newest status, in whatever order reports arrive. Nothing orders two sessions,
 * so an unknown one is accepted only when it answers the request that `requestReport` sends.
 */
export function createStatusTracker(valueStore: ValueStore, requestReport: () => void) {
  let latest = valueStore.readValue(APP_STORE_ID, REPORT_KEY, statusReportSchema);
  let unverifiedSessionId: string | null = null;

  function saveReport(report: StatusReport): void {
    const { status } = latest && isSameValue(latest.status, report.status) ? latest : report;
    latest = { ...report, status };
    valueStore.writeValue(APP_STORE_ID, REPORT_KEY, latest);
  }

  function handleReport(report: StatusReport, isCurrentReply: boolean): void {
    if (isCurrentReply) unverifiedSessionId = null;

    if (report.sessionId === latest?.sessionId) {
      if (report.revision > latest.revision) saveReport(report);
    } else if (isCurrentReply) {
      saveReport(report);
    } else if (report.sessionId !== unverifiedSessionId) {
      unverifiedSessionId = report.sessionId;
      requestReport();
    }
  }

  return { handleReport, getStatus: () => latest?.status ?? null };
}

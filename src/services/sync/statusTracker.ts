import { isSameValue } from '~/domain/fieldMerge';
import { APP_STORE_ID, type ValueStore } from '../storage/valueStore';
import { statusReportSchema, type StatusReport } from './messages';

const REPORT_KEY = 'statusReport';

/** Returns `report` unless `other` is a later one of the same session. */
function selectNewerReport(report: StatusReport, other: StatusReport | undefined): StatusReport {
  return other?.sessionId === report.sessionId && other.revision > report.revision ? other : report;
}

/**
 * Keeps the watch's newest status, in whatever order reports arrive. Nothing orders two sessions,
 * so an unknown one is accepted only when it answers the request that `requestReport` sends.
 */
export function createStatusTracker(valueStore: ValueStore, requestReport: () => void) {
  let latest = valueStore.readValue(APP_STORE_ID, REPORT_KEY, statusReportSchema);
  /** The newest report of an unknown session. It can arrive before the answer that verifies it. */
  let unverified: StatusReport | undefined;

  function saveReport(report: StatusReport): void {
    // An unchanged status keeps its identity, so that no screen renders again.
    const status =
      latest && isSameValue(latest.status, report.status) ? latest.status : report.status;
    latest = { ...report, status };
    valueStore.writeValue(APP_STORE_ID, REPORT_KEY, latest);
  }

  function handleReport(report: StatusReport, isCurrentReply: boolean): void {
    if (report.sessionId === latest?.sessionId) {
      if (report.revision > latest.revision) saveReport(report);
    } else if (isCurrentReply) {
      saveReport(selectNewerReport(report, unverified));
    } else {
      if (report.sessionId !== unverified?.sessionId) requestReport();
      unverified = selectNewerReport(report, unverified);
    }
  }

  return { handleReport, getStatus: () => latest?.status ?? null };
}

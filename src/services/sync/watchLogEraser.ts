import { isDateInScope } from '~/domain/logScope';
import { getDayDifference, getLocalDate, type LocalDate, type ZonedTime } from '~/domain/time';
import type { Clock } from '../platform/clock';
import { listRecordTimes } from '../storage/chunk';
import type { LogWriter } from '../storage/logWriter';
import type { RecordLog } from '../storage/recordLog';
import type { ClockShifts } from './clockShifts';
import type { DeleteRequest } from './messages';

const RETENTION_DAY_COUNT = 7;
const UNACKNOWLEDGED_RETENTION_DAY_COUNT = 90;

/** A date with the sequence numbers that its segments span. */
interface RecordedDay {
  date: LocalDate;
  firstSeq: number;
  endSeq: number;
}

/** Decides which of the watch's records a deletion or the retention period covers. */
export function createWatchLogEraser(
  clock: Clock,
  log: RecordLog,
  writer: LogWriter,
  clockShifts: ClockShifts,
) {
  const { installId } = writer;

  /** Returns the end of the part of the log that was made by `cutoffTs`; at least `knownSeq`. */
  function findCutoffSeq(knownSeq: number, cutoffTs: number): number {
    let cutoffSeq = knownSeq;
    for (const { segment, chunks } of log.listSegmentsAfter(installId, knownSeq)) {
      cutoffSeq = Math.max(cutoffSeq, segment.firstSeq - 1);
      for (const chunk of chunks) {
        for (const [index, ts] of listRecordTimes(chunk).entries()) {
          const seq = chunk.firstSeq + index;
          if (seq <= knownSeq) continue;
          if (ts + clockShifts.getShiftSince(seq) > cutoffTs) return cutoffSeq;
          cutoffSeq = seq;
        }
      }
    }
    return writer.getLastSeq();
  }

  /** Erases the records that the phone had received, and the others that are `ageMs` or older. */
  function applyDeletion({ scope, cursor }: DeleteRequest, ageMs: number): boolean {
    clockShifts.detectShift();
    writer.discardBuffers();
    const throughSeq = findCutoffSeq(cursor[installId] ?? 0, clock.getNow().ts - ageMs);
    const dates = log
      .listSegments()
      .filter(({ date, firstSeq }) => isDateInScope(date, scope) && firstSeq <= throughSeq)
      .map(({ date }) => date);
    return log.eraseThrough(installId, [...new Set(dates)], throughSeq);
  }

  /** Returns the most recently written day first. */
  function listRecordedDays(): RecordedDay[] {
    const days = new Map<LocalDate, RecordedDay>();
    let endSeq = log.getEndSeq(installId);
    for (const { date, firstSeq } of log.listSegments().reverse()) {
      days.set(date, { date, firstSeq, endSeq: days.get(date)?.endSeq ?? endSeq });
      endSeq = firstSeq;
    }
    return [...days.values()];
  }

  /** Returns the age of `day` without the clock changes made since it was recorded. */
  function getAgeInDays(day: RecordedDay, now: ZonedTime): number {
    const unshiftedNow = { ...now, ts: now.ts - clockShifts.getShiftSince(day.firstSeq) };
    return getDayDifference(day.date, getLocalDate(unshiftedNow));
  }

  /** Unacknowledged days expire by their count, which no change of the clock can affect. */
  function applyRetention(acknowledgedSeq: number): void {
    clockShifts.detectShift();
    const now = clock.getNow();
    const expiredDays = listRecordedDays().filter((day, laterDayCount) => {
      if (day.date === getLocalDate(now)) return false;
      if (day.endSeq > acknowledgedSeq) return laterDayCount >= UNACKNOWLEDGED_RETENTION_DAY_COUNT;
      return getAgeInDays(day, now) > RETENTION_DAY_COUNT;
    });
    if (expiredDays.length > 0) log.eraseDates(expiredDays.map(({ date }) => date));
  }

  return { applyDeletion, applyRetention };
}

import { z } from 'zod';
import type { Reading } from '~/domain/records';
import type { ZonedTime } from '~/domain/time';
import { ACCURACIES } from './recordSchemas';

const RADIX = 36;

/** The position of each base-36 field in a packed reading. */
const FIELDS = {
  offsetMs: { start: 0, length: 4 },
  bpm: { start: 4, length: 2 },
  effectiveLimit: { start: 6, length: 2 },
  flags: { start: 8, length: 1 },
};
type Field = (typeof FIELDS)[keyof typeof FIELDS];

export const PACKED_READING_LENGTH = 9;

const MAX_OFFSET_MS = RADIX ** FIELDS.offsetMs.length - 1;
const CONTINUOUS_FLAG = 1;
const ACTIVITY_FLAG = 2;
const ACCURACY_SHIFT = 2;

export const packedReadingsSchema = z
  .string()
  .regex(/^[0-9a-z]*$/)
  .refine((packed) => packed.length % PACKED_READING_LENGTH === 0);

function packField({ length }: Field, value: number): string {
  return Math.round(value).toString(RADIX).padStart(length, '0');
}

function unpackField(packed: string, readingStart: number, field: Field): number {
  const start = readingStart + field.start;
  return parseInt(packed.slice(start, start + field.length), RADIX);
}

/** Returns whether the time of `reading` can be expressed as an offset from `base`. */
export function canPackReading(reading: Reading, base: ZonedTime): boolean {
  const offsetMs = reading.ts - base.ts;
  return reading.utcOffsetMin === base.utcOffsetMin && offsetMs >= 0 && offsetMs <= MAX_OFFSET_MS;
}

export function packReading(reading: Reading, base: ZonedTime): string {
  const flags =
    (reading.continuous ? CONTINUOUS_FLAG : 0) |
    (reading.activityActive ? ACTIVITY_FLAG : 0) |
    (ACCURACIES.indexOf(reading.accuracy) << ACCURACY_SHIFT);
  return (
    packField(FIELDS.offsetMs, reading.ts - base.ts) +
    packField(FIELDS.bpm, reading.bpm) +
    packField(FIELDS.effectiveLimit, reading.effectiveLimit) +
    packField(FIELDS.flags, flags)
  );
}

export function unpackReadings(packed: string, base: ZonedTime): Reading[] {
  const readings: Reading[] = [];
  for (let start = 0; start < packed.length; start += PACKED_READING_LENGTH) {
    const flags = unpackField(packed, start, FIELDS.flags);
    readings.push({
      ts: base.ts + unpackField(packed, start, FIELDS.offsetMs),
      utcOffsetMin: base.utcOffsetMin,
      bpm: unpackField(packed, start, FIELDS.bpm),
      accuracy: ACCURACIES[flags >> ACCURACY_SHIFT] ?? 'low',
      continuous: (flags & CONTINUOUS_FLAG) !== 0,
      activityActive: (flags & ACTIVITY_FLAG) !== 0,
      effectiveLimit: unpackField(packed, start, FIELDS.effectiveLimit),
    });
  }
  return readings;
}

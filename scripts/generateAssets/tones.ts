import { max, sum } from 'd3-array';
import { encodeWav } from './wav';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.85;
const ATTACK_SEC = 0.02;
const NOTE_DURATION_SEC = 0.6;
/** The amplitudes of the fundamental and its overtones. Weak overtones keep the sound soft. */
const HARMONIC_AMPLITUDES = [1, 0.18, 0.04];

// Low enough not to be shrill, and high enough for a speaker as small as a watch's.
const G5_HZ = 784;
const B5_HZ = 988;
const D6_HZ = 1175;

interface Note {
  startSec: number;
  frequencyHz: number;
}

/** Two falling notes. */
const NUDGE_NOTES: Note[] = [
  { startSec: 0, frequencyHz: B5_HZ },
  { startSec: 0.2, frequencyHz: G5_HZ },
];

/** Three rising notes, twice. The watch repeats the alarm every 2 s, so it must end before that. */
const ALARM_NOTES: Note[] = [0, 0.75].flatMap((startSec) => [
  { startSec, frequencyHz: G5_HZ },
  { startSec: startSec + 0.17, frequencyHz: B5_HZ },
  { startSec: startSec + 0.34, frequencyHz: D6_HZ },
]);

/** The envelope starts and ends at zero, so that a note has no click. */
function getNoteSample({ startSec, frequencyHz }: Note, timeSec: number): number {
  const ageSec = timeSec - startSec;
  if (ageSec < 0 || ageSec > NOTE_DURATION_SEC) return 0;

  const envelope = Math.min(1, ageSec / ATTACK_SEC) * (1 - ageSec / NOTE_DURATION_SEC) ** 2;
  const phase = 2 * Math.PI * frequencyHz * ageSec;
  return (
    envelope * sum(HARMONIC_AMPLITUDES, (level, index) => level * Math.sin((index + 1) * phase))
  );
}

function synthesizeTone(notes: Note[]): Buffer {
  const durationSec = Math.max(...notes.map((note) => note.startSec)) + NOTE_DURATION_SEC;
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    sum(notes, (note) => getNoteSample(note, index / SAMPLE_RATE_HZ)),
  );
  const gain = PEAK_AMPLITUDE / (max(samples, Math.abs) ?? 1);
  return encodeWav(
    samples.map((sample) => sample * gain),
    SAMPLE_RATE_HZ,
  );
}

/** Returns the content of each tone file by its path. */
export function createToneFiles(): Record<string, Buffer> {
  return {
    'assets/tones/nudge.wav': synthesizeTone(NUDGE_NOTES),
    'assets/tones/alarm.wav': synthesizeTone(ALARM_NOTES),
  };
}

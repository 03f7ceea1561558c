import { readFileSync } from 'node:fs';
import { createToneFiles } from '../../../scripts/generateAssets/tones';

const BYTE_RATE_OFFSET = 28;
const DATA_SIZE_OFFSET = 40;

it.each(Object.entries(createToneFiles()))('keeps %s up to date', (path, expectedContent) => {
  expect(readFileSync(path).equals(expectedContent)).toBe(true);
});

it('ends the alarm before its repetition after 2 s', () => {
  const file = readFileSync('assets/tones/alarm.wav');

  const durationSec = file.readUInt32LE(DATA_SIZE_OFFSET) / file.readUInt32LE(BYTE_RATE_OFFSET);

  expect(durationSec).toBeLessThan(2);
});

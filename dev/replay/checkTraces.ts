import { sum } from 'd3-array';
import { runCommand } from '../runCommand';
import { readTraceDirectory } from './readTraceFile';
import { scoreReplay } from './scoreReplay';

const LIMIT_BPM = 100;
const LONG_RUN_SEC = 60;

function checkPercentage(
  label: string,
  fraction: number,
  minPercent: number,
  maxPercent: number,
): void {
  const percent = fraction * 100;
  const isWithinRange = percent >= minPercent && percent <= maxPercent;
  console.log(
    `${isWithinRange ? 'ok  ' : 'FAIL'} ${label}: ${percent.toFixed(2)}% (${minPercent}% to ${maxPercent}%)`,
  );
  if (!isWithinRange) process.exitCode = 1;
}

/** Checks the monitor's accuracy on the public recordings that docs/performance.md credits. */
function main(): void {
  const directory = process.argv[2];
  if (directory === undefined) throw new Error('Usage: npm run check:traces -- TRACE_DIRECTORY');

  const scores = readTraceDirectory(directory).map(({ fileName, trace }) => ({
    fileName,
    fastest: scoreReplay(trace, { settings: { limitBpm: LIMIT_BPM, samplingMode: 'fastest' } }),
    balanced: scoreReplay(trace, { settings: { limitBpm: LIMIT_BPM, samplingMode: 'balanced' } }),
  }));

  for (const { fileName, fastest } of scores) {
    const traceAboveSec = sum(fastest.runs, (run) => run.durationSec);
    checkPercentage(
      `Fastest, error of minutesAbove, ${fileName}`,
      fastest.measuredAboveSec / traceAboveSec - 1,
      -2,
      2,
    );
  }

  const longRuns = scores
    .flatMap(({ fastest }) => fastest.runs)
    .filter((run) => run.durationSec >= LONG_RUN_SEC);
  const nudgedCount = longRuns.filter((run) => run.lagSec !== null).length;
  checkPercentage(
    `Fastest, ${nudgedCount} of ${longRuns.length} long runs nudged`,
    nudgedCount / longRuns.length,
    99,
    100,
  );

  const sensorOnSec = sum(scores, ({ balanced }) => balanced.sensorOnSec);
  checkPercentage(
    'Balanced, sensor on',
    sensorOnSec / sum(scores, ({ balanced }) => balanced.wornSec),
    35,
    39,
  );
}

void runCommand('check:traces', main);

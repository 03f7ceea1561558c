import { spawnSync } from 'node:child_process';

const TRACE_PATH = 'dev/traces/synthetic-morning.csv';

function runReplay(args, timeZone = 'UTC') {
  const env = { ...process.env, TZ: timeZone };
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/replay/cli.ts', ...args], {
    encoding: 'utf8',
    env,
  });
}

describe('the replay command', () => {
  it('prints a summary of each day', () => {
    const { stdout } = runReplay([TRACE_PATH, '--settings', '{"limitBpm":95}']);

    expect(stdout).toMatch(/^2027-01-09\n {2}Monitored +60 min\n {2}Limit +95 bpm\n/);
  });

  it('prints JSON with times in the process’s time zone', () => {
    const { stdout } = runReplay([TRACE_PATH, '--json'], 'Asia/Kolkata');

    expect(JSON.parse(stdout).events[0]).toEqual({
      ts: '2027-01-09T15:30:00+05:30',
      type: 'start',
      bpm: null,
      effectiveLimit: 100,
    });
  });

  it('fails with a message that names a missing file', () => {
    const { status, stderr } = runReplay(['missing.csv']);

    expect({ status, stderr }).toEqual({
      status: 1,
      stderr: expect.stringContaining('missing.csv'),
    });
  });
});

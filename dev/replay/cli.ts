import { parseArgs } from 'node:util';
import { getHostUtcOffsetMin } from '../clock-fake';
import { runCommand } from '../runCommand';
import { formatJsonReport, formatTextReport } from './formatReport';
import { parseSettings } from './parseSettings';
import { readTraceFile } from './readTraceFile';
import { replayTrace } from './replayTrace';

const USAGE = 'expected one FILE. Usage: npm run -s replay -- FILE [--settings JSON] [--json]';

function main(): void {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { settings: { type: 'string', default: '{}' }, json: { type: 'boolean' } },
  });
  const [fileName] = positionals;
  if (fileName === undefined || positionals.length > 1) throw new Error(USAGE);

  const settings = parseSettings(options.settings);
  const trace = readTraceFile(fileName);
  const result = replayTrace(trace, { settings, timeZone: getHostUtcOffsetMin });
  console.log(options.json ? formatJsonReport(result) : formatTextReport(result));
}

void runCommand('replay', main);

import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { SCENARIOS } from '../../dev/scenarios';
import { runCommand } from '../../dev/runCommand';
import { launchBrowser } from '../browser';
import { startDevServer } from '../devServer';
import { captureScenario } from './captureScenario';
import { VARIANTS } from './variants';

const WORKER_COUNT = 2;
const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--only NAME_PREFIX] [--variant NAME] [--url SERVER_URL]';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    variant: { type: 'string' },
    url: { type: 'string' },
  },
});

async function captureScenarios(serverUrl: string, outputDirectory: string): Promise<void> {
  const scenarios = SCENARIOS.filter(({ name }) => name.startsWith(options.only));
  if (scenarios.length === 0) throw new Error(`--only (${options.only}) matches no scenario`);
  await mkdir(outputDirectory, { recursive: true });
  const browser = await launchBrowser();
  const queue = scenarios.values();

  async function runWorker(): Promise<void> {
    const context = await browser.newContext();
    for (const scenario of queue) {
      const variants = VARIANTS[scenario.surface].filter(
        ({ name }) => name === (options.variant ?? name),
      );
      if (variants.length === 0) continue;
      const errors = await captureScenario(context, scenario, {
        serverUrl,
        outputDirectory,
        variants,
      });
      console.log([scenario.name, ...errors].join('\n  error: '));
      if (errors.length > 0) process.exitCode = 1;
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await browser.close();
}

async function main(): Promise<void> {
  const [outputDirectory] = positionals;
  if (outputDirectory === undefined) throw new Error(USAGE);
  if (options.url !== undefined) return captureScenarios(options.url, outputDirectory);

  const server = await startDevServer();
  await captureScenarios(server.url, outputDirectory).finally(server.stop);
}

void runCommand('screenshots', main);

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { runCommand } from '../../dev/runCommand';
import { createResourceFiles } from './androidResources';
import { createAppImages } from './appImages';
import { renderImages } from './renderImages';
import { createTileImages } from './tileImages';
import { createToneFiles } from './tones';
import { createWidgetImages } from './widgetImages';

async function generateAssets(): Promise<void> {
  const files: Record<string, Buffer | string> = {
    ...createToneFiles(),
    ...createResourceFiles(),
    ...(await renderImages({
      ...createAppImages(),
      ...createWidgetImages(),
      ...createTileImages(),
    })),
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    console.log(path);
  }
}

void runCommand('assets', generateAssets);

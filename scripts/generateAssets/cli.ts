import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createAppImages } from './appImages';
import { renderImages } from './renderImages';
import { createTileImages } from './tileImages';
import { createToneFiles } from './tones';
import { createWidgetImages } from './widgetImages';
import { createWidgetResourceFiles } from './widgetResources';

async function generateAssets(): Promise<void> {
  const files: Record<string, Buffer | string> = {
    ...createToneFiles(),
    ...createWidgetResourceFiles(),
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

void generateAssets();

import { readFileSync } from 'node:fs';
import { STATUS_STYLES } from '~/features/monitor/presentation';
import { createResourceFiles } from '../../../scripts/generateAssets/androidResources';

const WIDGET_VIEWS_PATH =
  'modules/home-widget/android/src/main/java/app/lento/homewidget/WidgetViews.kt';

it.each(Object.entries(createResourceFiles()))('keeps %s up to date', (path, expectedContent) => {
  expect(readFileSync(path, 'utf8')).toBe(expectedContent);
});

it.each(Object.entries(STATUS_STYLES))(
  'has widget resources for the status %s',
  (_status, { icon, tone }) => {
    const kotlinSource = readFileSync(WIDGET_VIEWS_PATH, 'utf8');

    expect(kotlinSource).toContain(`"${icon}" to R.drawable.`);
    expect(kotlinSource).toContain(`"${tone}" to R.id.`);
  },
);

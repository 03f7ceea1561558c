import type { HomeWidgetModule } from '../../../modules/home-widget';
import type { HomeWidget } from './homeWidget';

export function createHomeWidget(homeWidget: Pick<HomeWidgetModule, 'showSnapshot'>): HomeWidget {
  return { showSnapshot: (snapshot) => homeWidget.showSnapshot(JSON.stringify(snapshot)) };
}

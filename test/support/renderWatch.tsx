import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { WatchApp } from '~watch/WatchApp';
import type { SimulatedWatch } from '../../dev/simulatedWatch';

const DIAMETER_DP = 192;
const PAGE_INDEXES = { live: 0, dayLog: 1, quickSettings: 2 };

interface WatchRenderOptions {
  page?: keyof typeof PAGE_INDEXES;
  wrapper?: ComponentType<PropsWithChildren>;
}

/** Reports the screen's size, which the watch app waits for before it draws its pages. */
export async function layOutWatch(): Promise<void> {
  await fireEventAsync(screen.getByTestId('watch-app'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: DIAMETER_DP, height: DIAMETER_DP } },
  });
}

export function swipeToPage(page: keyof typeof PAGE_INDEXES): void {
  fireEvent.scroll(screen.getByTestId('watch-pager'), {
    nativeEvent: { contentOffset: { x: PAGE_INDEXES[page] * DIAMETER_DP, y: 0 } },
  });
}

export async function renderWatch(
  { runtime }: SimulatedWatch,
  { page, wrapper }: WatchRenderOptions = {},
): Promise<void> {
  await renderAsync(<WatchApp runtime={runtime} />, { wrapper });
  await layOutWatch();
  if (page) swipeToPage(page);
}

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestWatch } from '../../support/createTestWatch';
import { renderWatch } from '../../support/renderWatch';

jest.useFakeTimers();

const REDUCED_LIMIT = { reducedLimitDate: '2027-01-09' };

describe('ReducedLimitSwitch', () => {
  it('states its limit and budget after one tap', async () => {
    await renderWatch(createTestWatch(), { page: 'quickSettings' });

    fireEvent.press(screen.getByRole('switch', { name: 'Low day' }));

    expect(screen.getByText('Limit 90 today Budget 15 min')).toBeOnTheScreen();
  });

  it('is undone by another tap', async () => {
    const watch = createTestWatch(REDUCED_LIMIT);
    await renderWatch(watch, { page: 'quickSettings' });

    fireEvent.press(screen.getByRole('switch', { name: 'Low day' }));

    expect(watch.getState().monitor.effectiveLimit).toBe(100);
  });

  it('moves the usual limit by one step with the lowered one', async () => {
    const watch = createTestWatch(REDUCED_LIMIT);
    await renderWatch(watch, { page: 'quickSettings' });

    fireEvent.press(screen.getByRole('button', { name: 'Increase Limit' }));

    expect(screen.getByLabelText('Limit, 91 bpm, lowered for a low day')).toBeOnTheScreen();
    expect(watch.getState().settings.limitBpm).toBe(101);
  });
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { completeFirstRun } from '../../../dev/simulation';
import { createFreshPair, createTestPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const SAVE_FAILED = 'That couldn’t be saved. Free some space, then try again.';

async function renderLogWithEpisode(durationSec = 60) {
  const { watch, phone } = createTestPair();
  watch.simulateHeartRate({ bpm: 120, durationSec });
  watch.simulateHeartRate({ bpm: 80, durationSec: 100 });
  await renderPhone(phone, { tab: 'Log' });
  return phone;
}

async function pressTag(name: string) {
  await fireEventAsync.press(screen.getByRole('checkbox', { name }));
}

describe('the tags of an episode', () => {
  it('leave only the one that was tapped', async () => {
    await renderLogWithEpisode();

    await pressTag('Shower');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Shower');
    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('are all offered again after a second tap', async () => {
    await renderLogWithEpisode();
    await pressTag('Shower');

    await pressTag('Shower');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(7);
  });

  it('add up in Trends, even if it was opened earlier', async () => {
    await renderLogWithEpisode();
    await pressControl('tab', 'Trends');
    await pressControl('tab', 'Log');

    await pressTag('Stairs');
    await pressControl('tab', 'Trends');

    expect(screen.getByLabelText('Stairs, 1 min')).toBeOnTheScreen();
  });

  it('are hidden for a brief crossing', async () => {
    await renderLogWithEpisode(4);

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('appear when a brief crossing is pressed', async () => {
    await renderLogWithEpisode(4);

    await pressControl('button', 'Brief crossing, 4 s · peak 120, 10:00');

    expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  });

  it('show a failed save', async () => {
    const phone = await renderLogWithEpisode();
    phone.services.storage.setWritesFailing(true);

    await pressTag('Meal');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  });
});

describe('the crash switch', () => {
  it('stays off and says so when the save fails', async () => {
    const phone = await renderLogWithEpisode();
    phone.services.storage.setWritesFailing(true);

    await pressControl('switch', 'Crash day');

    expect(screen.getByRole('switch', { name: 'Crash day' })).not.toBeChecked();
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  });
});

describe('a crash day in an otherwise empty log', () => {
  beforeEach(async () => {
    const pair = createFreshPair();
    completeFirstRun(pair);
    await renderPhone(pair.phone, { tab: 'Log' });
    await pressControl('radio', 'Friday 8 January, Not monitored');
    await pressControl('switch', 'Crash day');
  });

  it('is marked in the calendar', async () => {
    await pressControl('button', 'Choose a date, showing Friday 8 January');

    expect(
      screen.getByRole('radio', { name: 'Friday 8 January, Not monitored, Crash day' }),
    ).toBeOnTheScreen();
  });

  it('is listed in Trends', async () => {
    await pressControl('tab', 'Trends');

    expect(screen.getByText('Crash day: 8 Jan.')).toBeOnTheScreen();
  });

  it('can be exported as a zip', async () => {
    await pressControl('button', 'Export log');

    expect(screen.getByRole('radio', { name: 'Zip' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Export this day' })).toBeEnabled();
  });

  it('is removed by deleting everything', async () => {
    await pressControl('button', 'Delete log');
    await pressControl('radio', 'Everything');
    await pressControl('button', 'Delete everything');
    await pressControl('button', 'Done');

    expect(screen.getByRole('switch', { name: 'Crash day' })).not.toBeChecked();
  });
});

import { act, screen } from '@testing-library/react-native';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

/** Opens the sheet on 9 January, with records on that day and the one before. */
async function renderDeleteSheet(): Promise<Simulation> {
  const pair = createTestPair({}, { startTime: '2027-01-08T23:58:00Z' });
  pair.watch.simulateHeartRate({ bpm: 72, durationSec: 240 });
  await renderPhone(pair.phone, { tab: 'Log' });
  await pressControl('button', 'Delete log');
  return pair;
}

describe('DeleteLogScreen', () => {
  it('deletes nothing when the user keeps the log', async () => {
    const { phone } = await renderDeleteSheet();

    await pressControl('button', 'Keep my log');

    expect(phone.runtime.log.listDates()).toEqual(['2027-01-08', '2027-01-09']);
  });

  it('deletes only the selected day by default', async () => {
    const { phone } = await renderDeleteSheet();

    await pressControl('button', 'Delete this day');

    expect(phone.runtime.log.listDates()).toEqual(['2027-01-08']);
  });

  it('reports when the watch has deleted its copy', async () => {
    const { timeline } = await renderDeleteSheet();
    await pressControl('button', 'Delete this day');

    await act(async () => timeline.advanceBy(1000));

    expect(screen.getByText('It is gone from your phone and your watch.')).toBeOnTheScreen();
  });

  it('says that a disconnected watch will follow', async () => {
    const { link } = await renderDeleteSheet();
    await act(async () => link.setStatus('outOfRange'));

    await pressControl('button', 'Delete this day');

    expect(screen.getByText(/removed from your watch when it reconnects/)).toBeOnTheScreen();
  });

  it('stays on the confirmation when storage fails', async () => {
    const { phone } = await renderDeleteSheet();
    phone.services.storage.setWritesFailing(true);

    await pressControl('button', 'Delete this day');

    expect(screen.getByText('Deleting didn’t finish')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete this day' })).toBeEnabled();
  });
});

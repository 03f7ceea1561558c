import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { completeFirstRun } from '../../../dev/simulation';
import { createFreshPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';
import { recordSharedFiles } from '../../support/sharedFiles';

async function openSummarySheet() {
  const pair = createFreshPair();
  completeFirstRun(pair);
  await renderPhone(pair.phone, { tab: 'Trends' });
  await pressControl('button', 'Summary for an appointment');
  return { ...pair.phone.services, sharedFiles: recordSharedFiles(pair.phone) };
}

describe('SummaryScreen', () => {
  it.each([
    ['2 weeks', '27 December 2026 to 9 January 2027 · 14 days'],
    ['30 days', '11 December 2026 to 9 January 2027 · 30 days'],
    ['90 days', '12 October 2026 to 9 January 2027 · 90 days'],
  ])('shares a page for %s', async (name, expectedPeriod) => {
    const { sharedFiles } = await openSummarySheet();

    await pressControl('radio', name);
    await pressControl('button', 'Share PDF');

    expect(sharedFiles.map(({ bytes }) => strFromU8(bytes))).toEqual([
      expect.stringContaining(expectedPeriod),
    ]);
  });

  it('says when the period holds nothing', async () => {
    await openSummarySheet();

    expect(screen.getByText(/^Nothing was recorded in this period/)).toBeOnTheScreen();
  });

  it('disables its button while printing', async () => {
    const { pdfPrinter } = await openSummarySheet();
    pdfPrinter.setOutcome('pending');

    await pressControl('button', 'Share PDF');

    expect(screen.getByRole('button', { name: 'Making your PDF…' })).toBeDisabled();
  });

  it('shows a failed print', async () => {
    const { pdfPrinter } = await openSummarySheet();
    pdfPrinter.setOutcome('failure');

    await pressControl('button', 'Share PDF');

    expect(screen.getByText('The file couldn’t be made')).toBeOnTheScreen();
  });
});

import type { AlertKind } from '~/domain/monitor/output';
import { previewAlert } from '~/features/settings/previewAlert';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';

function runPreview({ phone, timeline }: Simulation, kind: AlertKind = 'nudge') {
  const outcome = previewAlert(phone.runtime, kind);
  timeline.advanceBy(30_000);
  return outcome;
}

describe('previewAlert', () => {
  it.each([
    ['nudge', { hasSound: true, hasVibration: false }],
    ['alarm', { hasSound: true, hasVibration: true }],
  ] as const)('plays the %s on the phone with its own output', async (kind, expectedChannels) => {
    const pair = createTestPair({ nudgeOutput: 'sound', alarmOutput: 'both' });
    const playAlert = jest.spyOn(pair.phone.services.alertPreview, 'playAlert');

    await runPreview(pair, kind);

    expect(playAlert.mock.calls).toEqual([[kind, expectedChannels]]);
  });

  it('also plays on a connected watch', async () => {
    const pair = createTestPair();

    expect(await runPreview(pair)).toBe('bothPlayed');
    expect(pair.watch.services.alertOutput.playedEffects).toHaveLength(1);
  });

  it('reports a disconnected watch', async () => {
    const pair = createTestPair();
    pair.link.setStatus('outOfRange');

    expect(await runPreview(pair)).toBe('watchDisconnected');
  });

  it('reports a connected watch that does not answer', async () => {
    const pair = createTestPair();
    pair.link.setFaults({ dropRate: 1 });

    expect(await runPreview(pair)).toBe('watchFailed');
  });

  it.each([
    ['connected', 'phoneFailed'],
    ['outOfRange', 'bothFailed'],
  ] as const)('reports a playback error with status %s as %s', async (status, expectedOutcome) => {
    const pair = createTestPair();
    pair.link.setStatus(status);
    pair.phone.services.alertPreview.playAlert = () => Promise.reject(new Error('No audio device'));

    expect(await runPreview(pair)).toBe(expectedOutcome);
  });
});

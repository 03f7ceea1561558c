import { NotificationFeedbackType } from 'expo-haptics';
import { createAlertPreview } from '~/services/alerts/alertPreviewAdapter';

const SOUND_ONLY = { hasSound: true, hasVibration: false };
const VIBRATION_ONLY = { hasSound: false, hasVibration: true };

function createTestPreview() {
  const player = { replace: jest.fn(), play: jest.fn() };
  const audio = { createAudioPlayer: jest.fn(() => player) };
  const haptics = { notificationAsync: jest.fn(), NotificationFeedbackType };
  const preview = createAlertPreview(haptics, audio, { nudge: 1, alarm: 2 });
  return { preview, player, audio, haptics };
}

describe('createAlertPreview', () => {
  it.each([
    ['nudge', 1],
    ['alarm', 2],
  ] as const)('plays the %s tone without vibrating', async (kind, expectedAssetId) => {
    const { preview, player, haptics } = createTestPreview();

    await preview.playAlert(kind, SOUND_ONLY);

    expect(player.replace).toHaveBeenCalledWith(expectedAssetId);
    expect(player.play).toHaveBeenCalledTimes(1);
    expect(haptics.notificationAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['nudge', 'warning'],
    ['alarm', 'error'],
  ] as const)('vibrates for the %s without creating a player', async (kind, expectedType) => {
    const { preview, audio, haptics } = createTestPreview();

    await preview.playAlert(kind, VIBRATION_ONLY);

    expect(haptics.notificationAsync).toHaveBeenCalledWith(expectedType);
    expect(audio.createAudioPlayer).not.toHaveBeenCalled();
  });

  it('reuses one player', async () => {
    const { preview, audio } = createTestPreview();

    await preview.playAlert('nudge', SOUND_ONLY);
    await preview.playAlert('alarm', SOUND_ONLY);

    expect(audio.createAudioPlayer).toHaveBeenCalledTimes(1);
  });
});

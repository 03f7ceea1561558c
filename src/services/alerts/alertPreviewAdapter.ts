import type { AudioPlayer } from 'expo-audio';
import type * as Haptics from 'expo-haptics';
import type { AlertKind } from '~/domain/monitor/output';
import type { AlertPreview } from './alertPreview';

type TonePlayer = Pick<AudioPlayer, 'replace' | 'play'>;

/** `toneAssets` holds the bundler's asset id of each tone file. */
export function createAlertPreview(
  haptics: Pick<typeof Haptics, 'notificationAsync' | 'NotificationFeedbackType'>,
  audio: { createAudioPlayer: () => TonePlayer },
  toneAssets: Record<AlertKind, number>,
): AlertPreview {
  const feedbackTypes = {
    nudge: haptics.NotificationFeedbackType.Warning,
    alarm: haptics.NotificationFeedbackType.Error,
  };
  // Created at the first preview, so that a background launch allocates no player.
  let player: TonePlayer | undefined;

  return {
    async playAlert(kind, { hasSound, hasVibration }) {
      if (hasSound) {
        player ??= audio.createAudioPlayer();
        player.replace(toneAssets[kind]);
        player.play();
      }
      if (hasVibration) await haptics.notificationAsync(feedbackTypes[kind]);
    },
  };
}

import { Asset } from 'expo-asset';
import type { AlertKind } from '~/domain/monitor/output';
import type { Unsubscribe } from '~/services/platform/emitter';
import alarmTone from '../../assets/tones/alarm.wav';
import nudgeTone from '../../assets/tones/nudge.wav';
import type { SharedFile } from '../export-fake';
import type { Simulation } from '../simulation';

const LOOP_INTERVAL_MS = 2000;

function playTone(tone: AlertKind | null): void {
  if (tone === null) return;
  const audio = new Audio(Asset.fromModule(tone === 'nudge' ? nudgeTone : alarmTone).uri);
  audio
    .play()
    .catch((error: unknown) => console.warn(`The browser did not play the ${tone} tone`, error));
}

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** The fake printer's output is HTML, which the browser can show and print. */
function relabelPdfAsHtml(file: SharedFile): SharedFile {
  if (file.mimeType !== 'application/pdf') return file;
  return { ...file, fileName: file.fileName.replace(/pdf$/, 'html'), mimeType: 'text/html' };
}

/** Plays the devices' tones, downloads what the phone shares, and acts on what it opens on the watch. */
export function connectToBrowser({ link, watch, phone }: Simulation): Unsubscribe {
  const { alertOutput, display } = watch.services;
  let loopTimer: ReturnType<typeof setInterval> | undefined;

  function restartLoop(): void {
    clearInterval(loopTimer);
    const tone = alertOutput.getLoopingEffect()?.tone;
    if (!tone) return;
    playTone(tone);
    loopTimer = setInterval(() => playTone(tone), LOOP_INTERVAL_MS);
  }

  const subscriptions = [
    alertOutput.onEffect((effect) => playTone(effect.tone)),
    alertOutput.onLoopChange(restartLoop),
    phone.services.alertPreview.onPlay(({ kind, channels }) =>
      playTone(channels.hasSound ? kind : null),
    ),
    phone.services.exportFiles.onShare((file) => downloadFile(relabelPdfAsHtml(file))),
    phone.services.remoteLauncher.onLaunch((screen) =>
      screen === 'storeListing' ? link.setStatus('connected') : display.setScreenState('on'),
    ),
  ];
  display.setScreenState('on');

  return () => {
    clearInterval(loopTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

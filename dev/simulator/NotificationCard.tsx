import { useNow } from '~/hooks/useNow';
import type { SimulatedWatch } from '../simulatedWatch';

const POLL_INTERVAL_MS = 200;

/** Shows the watch's current notification, which Android would draw over the watch face. */
export function NotificationCard({ watch }: { watch: SimulatedWatch }) {
  const { clock, notifications } = watch.services;
  useNow(clock, POLL_INTERVAL_MS);
  const alert = notifications.getAlert();
  const text = alert ?? notifications.getNotice();
  if (text === null) return null;

  return (
    <section className="notification" aria-label="Watch notification">
      <div>
        <strong>{text.title}</strong>
        <br />
        {text.body}
      </div>
      {alert && (
        <div className="buttons">
          <button onClick={() => notifications.pressAction('snooze')}>{alert.snoozeLabel}</button>
          <button onClick={() => notifications.pressAction('stop')}>{alert.stopLabel}</button>
        </div>
      )}
    </section>
  );
}

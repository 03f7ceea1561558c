import { randomLcg } from 'd3-random';
import { createEmitter } from '~/services/platform/emitter';
import type { ConnectionStatus, Device, DeviceLink } from '~/services/sync/pushChannel';
import { TIMER_PRIORITIES, type Timeline } from './timeline';

export interface SentMessage {
  sender: Device;
  topic: string;
  payload: string;
}

/** Each rate is a probability from 0 to 1. */
export interface LinkFaults {
  delayMs: number;
  /** The maximum of a random extra delay, which reorders messages. */
  jitterMs: number;
  dropRate: number;
  duplicateRate: number;
  rejectRate: number;
}

const NO_FAULTS: LinkFaults = {
  delayMs: 0,
  jitterMs: 0,
  dropRate: 0,
  duplicateRate: 0,
  rejectRate: 0,
};

/**
 * Creates both ends of a connected link in memory. A message arrives when `timeline` advances,
 * never within `send`. Its faults are pseudo-random, and the same in every run.
 */
export function createFakeLink(timeline: Timeline) {
  const sends = createEmitter<SentMessage>();
  const deliveries = createEmitter<SentMessage>();
  const statusChanges = createEmitter<ConnectionStatus>();
  let status: ConnectionStatus = 'connected';
  let faults = NO_FAULTS;
  let getRandom = randomLcg(0);

  // While the status is `checking`, the devices are in range but do not know it yet.
  const isInRange = () => status === 'connected' || status === 'checking';

  function scheduleDelivery(message: SentMessage): void {
    const delayMs = faults.delayMs + Math.round(getRandom() * faults.jitterMs);
    timeline.setTimer(delayMs, TIMER_PRIORITIES.link, () => {
      if (isInRange()) deliveries.emit(message);
    });
  }

  function createEnd(device: Device): DeviceLink {
    return {
      send(topic, payload) {
        const message = { sender: device, topic, payload };
        sends.emit(message);
        if (!isInRange() || getRandom() < faults.rejectRate) {
          return Promise.reject(new Error(`The link rejected "${topic}" (status: ${status})`));
        }
        if (getRandom() >= faults.dropRate) {
          scheduleDelivery(message);
          if (getRandom() < faults.duplicateRate) scheduleDelivery(message);
        }
        return Promise.resolve();
      },
      onMessage: (handler) =>
        deliveries.subscribe(({ sender, topic, payload }) => {
          if (sender !== device) handler(topic, payload);
        }),
      getConnectionStatus: () => status,
      onConnectionChange: statusChanges.subscribe,
    };
  }

  return {
    watchEnd: createEnd('watch'),
    phoneEnd: createEnd('phone'),
    getStatus: () => status,
    setStatus: (nextStatus: ConnectionStatus) => {
      if (nextStatus === status) return;
      status = nextStatus;
      statusChanges.emit(status);
    },
    /** Replaces the faults; `{}` removes them all. */
    setFaults: (nextFaults: Partial<LinkFaults>) => {
      faults = { ...NO_FAULTS, ...nextFaults };
    },
    setSeed: (seed: number) => {
      getRandom = randomLcg(seed);
    },
    /** Delivers `message` at once, as a late copy or a faulty sender would. */
    deliverMessage: deliveries.emit,
    /** Fires for every call of `send`, whatever then happens to the message. */
    onSend: sends.subscribe,
  };
}

export type FakeLink = ReturnType<typeof createFakeLink>;

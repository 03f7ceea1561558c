import { group } from 'd3-array';
import type {
  HealthPermission,
  HealthStore,
  HealthWriteResult,
  HeartRateSample,
} from '~/services/health/healthStore';

const OUTCOME_RESULTS = {
  grant: { permission: 'granted', write: 'written' },
  refuse: { permission: 'refused', write: 'refused' },
  fail: { permission: 'granted', write: 'failed' },
  unavailable: { permission: 'unavailable', write: 'unavailable' },
  updateRequired: { permission: 'updateRequired', write: 'updateRequired' },
} satisfies Record<string, { permission: HealthPermission; write: HealthWriteResult }>;

export type HealthOutcome = keyof typeof OUTCOME_RESULTS;

interface FakeHealthStore extends HealthStore {
  /** Applies to every later call, so `refuse` after `grant` revokes the permission. */
  setOutcome: (outcome: HealthOutcome) => void;
  /** Returns the samples that another health app would read. */
  listSamples: () => HeartRateSample[];
}

/** Like Health Connect, it keeps one record per id: the one with the most samples. */
export function createFakeHealthStore(): FakeHealthStore {
  const records = new Map<string, HeartRateSample[]>();
  let outcome: HealthOutcome = 'grant';

  function insertRecords(samples: HeartRateSample[]): void {
    for (const [recordId, record] of group(samples, (sample) => sample.recordId)) {
      if (record.length >= (records.get(recordId)?.length ?? 0)) records.set(recordId, record);
    }
  }

  const getPermission = () => Promise.resolve(OUTCOME_RESULTS[outcome].permission);

  return {
    getPermission,
    requestPermission: getPermission,
    writeHeartRate(samples) {
      const result = OUTCOME_RESULTS[outcome].write;
      if (result === 'written') insertRecords(samples);
      return Promise.resolve(result);
    },
    openSettings: () => Promise.resolve(outcome !== 'unavailable'),
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    listSamples: () => [...records.values()].flat(),
  };
}

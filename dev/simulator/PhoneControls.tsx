import type { Simulation } from '../simulation';
import { SelectControl } from './SelectControl';

const CONNECTION_STATUSES = {
  Connected: 'connected',
  'Out of range': 'outOfRange',
  'Watch app missing': 'appMissing',
  'No watch': 'noWatch',
} as const;

const LINK_FAULTS = {
  None: {},
  'Delay by 5 s': { delayMs: 5000 },
  'Drop half': { dropRate: 0.5 },
  'Duplicate and reorder': { duplicateRate: 1, jitterMs: 3000 },
  'Reject all': { rejectRate: 1 },
};

const HEALTH_OUTCOMES = {
  Grants: 'grant',
  Refuses: 'refuse',
  'Fails to write': 'fail',
  Unavailable: 'unavailable',
} as const;

const TIP_OUTCOMES = {
  Succeeds: 'success',
  Cancelled: 'cancel',
  Pending: 'pending',
  Fails: 'error',
  Unavailable: 'unavailable',
} as const;

export function PhoneControls({ simulation: { link, phone } }: { simulation: Simulation }) {
  const { healthStore, tipBilling } = phone.services;
  return (
    <section>
      <h2>Phone</h2>
      <SelectControl
        label="Connection"
        options={CONNECTION_STATUSES}
        value={link.getStatus()}
        onChange={link.setStatus}
      />
      <SelectControl label="Link faults" options={LINK_FAULTS} onChange={link.setFaults} />
      <SelectControl
        label="Health Connect"
        options={HEALTH_OUTCOMES}
        onChange={healthStore.setOutcome}
      />
      <SelectControl
        label="Tip purchase"
        options={TIP_OUTCOMES}
        onChange={(outcome) => {
          tipBilling.setOutcome(outcome);
          if (outcome === 'success') tipBilling.payPendingPurchases();
        }}
      />
    </section>
  );
}

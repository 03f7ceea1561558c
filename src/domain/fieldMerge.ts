/** Values with the time of each field's last edit. A field that was never edited has time 0. */
export interface Timestamped<T> {
  values: T;
  updatedAt: Readonly<Record<string, number>>;
}

export type Fields = Record<string, unknown>;

/** Compares JSON values that one schema has parsed, which gives their keys the same order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function setField<T extends Fields>(
  { values, updatedAt }: Timestamped<T>,
  name: string,
  value: unknown,
  ts: number,
): Timestamped<T> {
  return {
    values: isSameValue(value, values[name]) ? values : { ...values, [name]: value },
    updatedAt: { ...updatedAt, [name]: ts },
  };
}

/**
 * Takes the fields `names` from `values`. They are stamped later than every edit seen so far, so
 * that they win over those edits even when the other device's clock is ahead.
 */
export function editFields<T extends Fields>(
  current: Timestamped<T>,
  values: T,
  names: readonly string[],
  nowTs: number,
): Timestamped<T> {
  const latestEditTs = Math.max(0, ...Object.values(current.updatedAt));
  const ts = Math.max(nowTs, latestEditTs + 1);
  return names.reduce((edited, name) => setField(edited, name, values[name], ts), current);
}

/** Keeps the later edit of each field of `local`. Returns `local` itself when nothing changes. */
export function mergeFields<T extends Fields>(
  local: Timestamped<T>,
  remote: Timestamped<T>,
  tieWinner: 'local' | 'remote',
): Timestamped<T> {
  return Object.keys(local.values).reduce((merged, name) => {
    const localTs = local.updatedAt[name] ?? 0;
    const remoteTs = remote.updatedAt[name] ?? 0;
    const isTie = remoteTs === localTs && !isSameValue(remote.values[name], local.values[name]);
    const isRemoteWinner = isTie ? tieWinner === 'remote' : remoteTs > localTs;
    return isRemoteWinner ? setField(merged, name, remote.values[name], remoteTs) : merged;
  }, local);
}

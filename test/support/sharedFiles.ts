import { strFromU8 } from 'fflate';
import type { SharedFile } from '../../dev/export-fake';
import type { SimulatedPhone } from '../../dev/simulatedPhone';

/** Returns an array that receives each file that `phone` shares from now on. */
export function recordSharedFiles(phone: SimulatedPhone): SharedFile[] {
  const files: SharedFile[] = [];
  phone.services.exportFiles.onShare((file) => files.push(file));
  return files;
}

export function readCsvLines(bytes: Uint8Array = new Uint8Array()): string[] {
  return strFromU8(bytes).trimEnd().split('\r\n');
}

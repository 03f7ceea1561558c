import { bstr as getCrc32 } from 'crc-32';
import type { z } from 'zod';

const FORMAT_VERSION = 1;
const CHECKSUM_LENGTH = 8;
const HEADER_LENGTH = `${FORMAT_VERSION}::`.length + CHECKSUM_LENGTH;

export function getChecksum(text: string): string {
  const unsignedCrc = getCrc32(text) >>> 0;
  return unsignedCrc.toString(16).padStart(CHECKSUM_LENGTH, '0');
}

function createHeader(json: string): string {
  return `${FORMAT_VERSION}:${getChecksum(json)}:`;
}

/** Returns `<format version>:<CRC-32>:<JSON>`. */
export function encodeValue(value: unknown): string {
  const json = JSON.stringify(value);
  return createHeader(json) + json;
}

/** Returns undefined when the version or checksum of `text` is wrong, or `schema` rejects it. */
export function decodeValue<T>(text: string, schema: z.ZodType<T>): T | undefined {
  const json = text.slice(HEADER_LENGTH);
  if (json === '' || !text.startsWith(createHeader(json))) return undefined;
  return schema.safeParse(JSON.parse(json)).data;
}

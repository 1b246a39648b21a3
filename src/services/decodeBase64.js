import { Buffer } from 'buffer';
import range from 'lodash/range';
import { mapInSlices } from '@/csv/timeSlicing';

// A multiple of 4, so that each chunk decodes on its own.
const CHUNK_LENGTH = 16 * 1024;

/** Decodes base64 `text` without line breaks to a Buffer, yielding to the event loop. */
export async function decodeBase64(text) {
  const chunks = await mapInSlices(range(0, text.length, CHUNK_LENGTH), start =>
    Buffer.from(text.slice(start, start + CHUNK_LENGTH), 'base64'),
  );
  return Buffer.concat(chunks);
}

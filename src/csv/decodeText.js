import { Buffer } from 'buffer';
import chardet from 'chardet';
// Keep iconv-lite below 1.0: later versions need TextDecoder, which Hermes lacks.
import iconv from 'iconv-lite';
import range from 'lodash/range';
import times from 'lodash/times';
import { CsvError } from './CsvError';
import { mapInSlices } from './timeSlicing';

const CHUNK_BYTES = 1024;
// chardet prefers Latin-1 to UTF-8 until it has seen this many multi-byte characters.
const SAMPLE_REPEAT_COUNT = 4;

const isAscii = byte => byte < 0x80;

function getChunk(bytes, offset) {
  return bytes.subarray(offset, offset + CHUNK_BYTES);
}

/** chardet is too slow for a whole file, so it gets the first chunk that is not plain ASCII. */
async function createSample(bytes, offsets) {
  const asciiFlags = await mapInSlices(offsets, offset =>
    getChunk(bytes, offset).every(isAscii),
  );
  const start = offsets[asciiFlags.indexOf(false)] ?? 0;
  // The sample must not end inside a character.
  const overrun = Math.max(
    getChunk(bytes, start + CHUNK_BYTES).findIndex(isAscii),
    0,
  );
  const chunk = Buffer.from(
    bytes.subarray(start, start + CHUNK_BYTES + overrun),
  );
  return Buffer.concat(times(SAMPLE_REPEAT_COUNT, () => chunk));
}

/** Decodes `bytes` with the encoding that chardet reports. */
export async function decodeText(bytes) {
  const offsets = range(0, bytes.length, CHUNK_BYTES);
  const encoding = chardet.detect(await createSample(bytes, offsets));
  if (!iconv.encodingExists(encoding)) {
    throw new CsvError('binaryFile');
  }
  const decoder = iconv.getDecoder(encoding);
  const parts = await mapInSlices(offsets, offset =>
    decoder.write(Buffer.from(getChunk(bytes, offset))),
  );
  return [...parts, decoder.end()].join('');
}

import { Problem } from '@rafiq/rules/common/problem';

// The store encrypts whole files, so a video is kept in parts and a range reads only its own.
const PART = 256 * 1024;
// H.264's profiles above this one are 10-bit or 4:2:2 and up, which most phones cannot decode.
const HIGH_PROFILE = 100;

const keyOf = (id, part) => `reels/${id}/${part}`;
const partsOf = size => Array.from({ length: Math.ceil(size / PART) }, (_, part) => part);

export async function storeVideo(store, id, bytes) {
  for (const part of partsOf(bytes.length)) {
    await store.put(keyOf(id, part), bytes.subarray(part * PART, (part + 1) * PART));
  }
}

export const removeVideo = (store, { id, size }) =>
  Promise.all(partsOf(size).map(part => store.remove(keyOf(id, part))));

/** The bytes from `start` to `end`, both included, a part at a time. */
export async function* readVideo(store, id, { start, end }) {
  for (let part = Math.floor(start / PART); part * PART <= end; part += 1) {
    const bytes = await store.get(keyOf(id, part));
    yield bytes.subarray(Math.max(0, start - part * PART), end + 1 - part * PART);
  }
}

/** The one range that a Range header asks for. Undefined for any other header, which HTTP ignores. */
export function rangeOf(header, size) {
  const [, first, last] = /^bytes=(?!-$)(\d*)-(\d*)$/.exec(header) ?? [];
  if (first === undefined || (first && last && +last < +first)) return undefined;
  if (!first) return { start: Math.max(0, size - last), end: size - 1 };
  return { start: +first, end: last ? Math.min(+last, size - 1) : size - 1 };
}

/** The contents of the first MP4 box of this type. */
function boxIn(bytes, type) {
  for (let at = 0; at + 16 <= bytes.length;) {
    const written = bytes.readUInt32BE(at);
    const size = written === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : written;
    if (size < 8 || at + size > bytes.length) break;
    if (bytes.toString('latin1', at + 4, at + 8) === type) return bytes.subarray(at + 8, at + size);
    at += size;
  }
  throw new Problem('videoUnplayable');
}

/** The length in seconds of a whole H.264 MP4, the one format that every phone and browser plays. */
export function durationOf(bytes) {
  boxIn(bytes, 'mdat');
  const movie = boxIn(bytes, 'moov');
  const header = boxIn(movie, 'mvhd');
  const codec = movie.indexOf('avcC');
  const playable = codec >= 0 && movie[codec + 5] <= HIGH_PROFILE;
  if (header.length < 32 || !playable) throw new Problem('videoUnplayable');
  const seconds = header[0]
    ? Number(header.readBigUInt64BE(24)) / header.readUInt32BE(20)
    : header.readUInt32BE(16) / header.readUInt32BE(12);
  if (!(seconds > 0 && seconds < 2 ** 31)) throw new Problem('videoUnplayable');
  return Math.ceil(seconds);
}

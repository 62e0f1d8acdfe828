import { createHash } from 'node:crypto';
import { Refusal } from '../core/errors.js';
import { MAX_MEGABYTES } from './limits.js';

export const FILE_TYPES = [
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'application/octet-stream',
];

const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const tooBig = () => new Refusal(413, 'fileTooBig', { megabytes: MAX_MEGABYTES });

/** A request's file, not yet read. As JSON it is the digest that tells a repeat from another file. */
export class Upload {
  #hash = createHash('sha256');
  #stream;

  constructor(stream, url) {
    this.#stream = stream;
    this.#hash.update(url);
  }

  async saveTo(file) {
    let size = 0;
    try {
      for await (const chunk of this.#stream.iterator({ destroyOnReturn: false })) {
        size += chunk.length;
        if (size > MAX_BYTES) throw tooBig();
        this.#hash.update(chunk);
        await file.appendFile(chunk);
      }
    } catch (error) {
      throw error.code === 'ECONNRESET' ? new Refusal(400, 'unreadable') : error;
    } finally {
      this.#stream.resume();
    }
  }

  toJSON() {
    return this.#hash.copy().digest('hex');
  }
}

/** Hands files to their routes as streams, so that none is ever held in memory. */
export function acceptFiles(app) {
  app.addContentTypeParser(FILE_TYPES, async (request, stream) => {
    const { operation } = request.routeOptions.config;
    if (!operation?.file?.types.includes('text/csv')) throw new Refusal(415, 'wrongContentType');
    if (request.headers['content-length'] > MAX_BYTES) throw tooBig();
    return new Upload(stream, request.url);
  });
}

import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { badField, Refusal } from '../errors.js';

const MEGABYTE = 1024 * 1024;

/** A chunk at a time, since reading fast uploads greedily would keep other requests waiting. */
async function readFile({ file, filename }, tooBig) {
  const chunks = [];
  const hash = createHash('sha256');
  for await (const chunk of file) {
    chunks.push(chunk);
    hash.update(chunk);
    await nextTurn();
  }
  if (file.truncated) throw tooBig();
  return { name: filename, bytes: Buffer.concat(chunks), sha256: hash.digest('hex') };
}

/** Reads a multipart request into its text fields and the files of `upload.field`. */
export async function readMultipart(request, { field, maxFiles, maxBytes }) {
  if (!request.isMultipart()) throw new Refusal(415, 'wrongContentType');
  const fields = [];
  const uploads = [];
  const limits = { files: maxFiles + 1, fileSize: maxBytes, fields: 30, fieldSize: 16 * 1024 };
  const tooBig = () => badField(field, 'fileTooBig', { megabytes: maxBytes / MEGABYTE }, 413);
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.push([part.fieldname, part.value]);
        continue;
      }
      if (part.fieldname !== field) throw badField(part.fieldname, 'unknownField');
      if (uploads.length === maxFiles) throw badField(field, 'tooManyFiles', { limit: maxFiles });
      uploads.push(await readFile(part, tooBig));
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error.code === 'FST_FILES_LIMIT')
      throw badField(field, 'tooManyFiles', { limit: maxFiles });
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooBig();
    throw new Refusal(400, 'unreadable');
  }
  return { body: Object.fromEntries(fields), uploads };
}

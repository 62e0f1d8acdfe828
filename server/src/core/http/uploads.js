import { badField, Refusal } from '../errors.js';

const MEGABYTE = 1024 * 1024;

/** Reads a multipart request into its text fields and the files of `upload.field`. */
export async function readMultipart(request, { field, maxFiles, maxBytes }) {
  if (!request.isMultipart()) throw new Refusal(415, 'wrongContentType');
  const fields = [];
  const uploads = [];
  const limits = { files: maxFiles + 1, fileSize: maxBytes, fields: 30, fieldSize: 16 * 1024 };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.push([part.fieldname, part.value]);
        continue;
      }
      if (part.fieldname !== field) throw badField(part.fieldname, 'unknownField');
      if (uploads.length === maxFiles) throw badField(field, 'tooManyFiles', { limit: maxFiles });
      uploads.push({ name: part.filename, bytes: await part.toBuffer() });
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error.code === 'FST_FILES_LIMIT')
      throw badField(field, 'tooManyFiles', { limit: maxFiles });
    if (error.code === 'FST_REQ_FILE_TOO_LARGE')
      throw badField(field, 'fileTooBig', { megabytes: maxBytes / MEGABYTE }, 413);
    throw new Refusal(400, 'unreadable');
  }
  return { body: Object.fromEntries(fields), uploads };
}

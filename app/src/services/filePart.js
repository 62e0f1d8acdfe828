import { fromByteArray } from 'base64-js';
import { writeScratch } from './scratch';

/** Adds bytes to a FormData as a file. Gives the function that cleans up after the upload. */
export async function appendFile(form, field, { bytes, name, type }) {
  const { uri, release } = await writeScratch('upload', fromByteArray(bytes));
  form.append(field, { uri, name, type });
  return release;
}

import { DocumentDirectoryPath, mkdir, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { v4 as uuid } from 'uuid';
import { currentVault, useSession } from '../api/session';
import { removePath } from './scratch';

// Attachments of drafts and queued writes, encrypted with the vault's key.

const folderOf = userId => `${DocumentDirectoryPath}/kept/${userId}`;
const pathOf = ({ userId, id }) => `${folderOf(userId)}/${id}`;

/** Encrypts a picked file's content. Gives `{ id, name, type, size }`, which is safe to store. */
export async function keepFile({ base64, name, type }) {
  const { userId, vault } = useSession.getState();
  const bytes = toByteArray(base64);
  const file = { id: uuid(), userId, name, type, size: bytes.length };
  await mkdir(folderOf(userId), { NSURLIsExcludedFromBackupKey: true });
  await writeFile(pathOf(file), vault.seal(bytes), 'base64');
  return file;
}

export const readKeptBytes = async file =>
  currentVault().open(await readFile(pathOf(file), 'base64'));

export const dropKeptFile = file => removePath(pathOf(file));
export const dropAllKeptFiles = userId => removePath(folderOf(userId));

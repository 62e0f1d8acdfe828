import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import { download } from '../api/client';
import { writeScratch } from './scratch';

/** Fetches one of the server's files into a scratch file: `{ uri, release }`. */
export const fetchDocument = async ({ path, params, fileName }) =>
  writeScratch(fileName, fromByteArray(await download(path, params)));

export const shareFile = ({ uri, type }) => Share.open({ url: uri, type, failOnCancel: false });

/** Fetches a file and opens the system's share sheet for it. */
export const shareDocument = async ({ type = 'application/pdf', ...source }) =>
  shareFile({ ...(await fetchDocument(source)), type });

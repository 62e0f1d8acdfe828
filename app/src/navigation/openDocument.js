import { navigationRef } from './links';

/** Shows one of the server's PDFs, with a share button: `{ title, path, params, fileName }`. */
export const openDocument = document => navigationRef.navigate('Document', document);

import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { download } from '../../../api/client';
import { readKeptBytes } from '../../../services/keptFiles';
import { writeScratch } from '../../../services/scratch';

export const isPdf = ({ type }) => type === 'application/pdf';

async function uriOf(receipt, url) {
  const base64 = fromByteArray(await (url ? download(url) : readKeptBytes(receipt)));
  if (isPdf(receipt)) return (await writeScratch('receipt.pdf', base64)).uri;
  return `data:image/jpeg;base64,${base64}`;
}

/**
 * A query of the address at which a receipt can be shown, whether it is the server's or still on
 * this phone. Only the server's thumbnails are kept for offline use.
 */
export function useReceiptUri(receipt, { thumbnail = false } = {}) {
  const url = thumbnail ? receipt.thumbnailUrl : receipt.url;
  return useQuery({
    queryKey: ['receipt', url ?? receipt.id],
    queryFn: () => uriOf(receipt, url),
    enabled: !(thumbnail && isPdf(receipt)),
    meta: { keep: Boolean(thumbnail && url) },
    staleTime: 'static',
    gcTime: 30_000,
  });
}

import { toMajor } from '@rafiq/rules/common/money';
import { useQuery } from '@tanstack/react-query';
import { request } from '../../../../api/client';
import { useFamily } from '../../../../hooks/useFamily';
import { useSettled } from '../../../../hooks/useSettled';

/** What only the server knows before filing: `lookAlikes`, and the service date's exchange `rate`. */
export function usePreview(
  { memberId, serviceDate, providerName, currency, receipts },
  amount,
  benefit,
) {
  const { today } = useFamily();
  const foreign = serviceDate && benefit && benefit.currency !== currency;
  const asked = JSON.stringify({
    memberId,
    currency,
    providerName,
    serviceDate: serviceDate || today,
    amount: serviceDate && amount ? toMajor(amount, currency) : undefined,
    toCurrency: foreign ? benefit.currency : undefined,
    fileHashes: receipts.map(({ sha256 }) => sha256),
  });
  const settled = useSettled(asked, 400);
  const { data } = useQuery({
    queryKey: ['claim preview', settled],
    queryFn: () => request({ method: 'POST', url: '/claims/preview', data: JSON.parse(settled) }),
    enabled: Boolean(receipts.length || (serviceDate && amount)),
    placeholderData: previous => previous && { ...previous, rate: undefined },
    meta: { keep: false },
    staleTime: 'static',
    gcTime: 0,
  });
  return { lookAlikes: data?.lookAlikes ?? [], rate: asked === settled ? data?.rate : undefined };
}

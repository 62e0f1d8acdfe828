import { addDays } from '@rafiq/rules/common/calendar';
import { drawReceipt } from '../src/claims/demo-receipt.js';
import { formOf } from '../src/demo/client.js';

export const IBAN = 'SA0380000000608010167519';
export const bankDetails = (iban = IBAN) => ({ holderName: 'Khalid', bankName: 'Dunes', iban });

let receipts = 0;
export const newReceipt = () => drawReceipt((receipts += 1));

/** A new family with a verified bank account, and shorthands for its claims. */
export async function claimant(server, policy) {
  const family = await server.family(policy);
  const verify = (iban = IBAN) =>
    server.staff.post(`/staff/bank-accounts/${family.userId}/status`, { status: 'verified', iban });
  await family.put('/bank-account', bankDetails());
  await verify();
  const benefit = async (name, query = '') =>
    (await family.get(`/benefits?${query}`)).items.find(item => item.name === name);
  const dental = await benefit('Dental treatment');
  /** A dental claim: a limit of 2,000 riyals and a copay of 20%. */
  const form = async (fields, files) =>
    formOf(
      {
        memberId: family.principal.id,
        serviceDate: addDays(server.today(), -1),
        providerName: 'Pearl Dental',
        amount: 1000,
        currency: 'SAR',
        benefitId: dental.id,
        ...fields,
      },
      'receipts',
      files ?? [await newReceipt()],
    );
  const tryFile = async (fields, files, headers) =>
    family.request('POST', '/claims', await form(fields, files), headers);

  return {
    ...family,
    verify,
    benefit,
    tryFile,
    file: async (fields, files) => family.post('/claims', await form(fields, files)),
    claim: ({ id }) => family.get(`/claims/${id}`),
  };
}

export const tryMove = (staff, { id }, status, more) =>
  staff.request('POST', `/staff/claims/${id}/status`, { status, ...more });

export const move = (staff, { id }, status, more) =>
  staff.post(`/staff/claims/${id}/status`, { status, ...more });

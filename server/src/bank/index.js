import routes from './routes.js';
import texts from './texts.js';

async function seed({ family, staff }) {
  const { userId, iban } = await family.put('/bank-account', {
    holderName: 'Khalid Al-Noor',
    bankName: 'Dunes Bank (invented)',
    iban: 'SA0799000000000000001234',
  });
  await staff.post(`/staff/bank-accounts/${userId}/status`, { status: 'verified', iban });
}

export default { routes, texts: [texts], demo: { order: 10, seed } };

import { json } from 'node:stream/consumers';
import { expect, LANGUAGES, test } from './support/fixtures.js';

const WORDS = {
  en: {
    child: 'Lina Al-Noor',
    download: 'Save or share the file',
    offline: 'This needs a connection',
  },
  ar: { child: 'لينا النور', download: 'حفظ الملف أو مشاركته', offline: 'يتطلب هذا اتصالًا' },
};

for (const language of LANGUAGES) {
  test(`a dependent’s data is downloaded as FHIR (${language})`, async ({ app, server }) => {
    const words = WORDS[language];
    const family = await server.family();
    await app.signIn(family, language);
    await app.open('my-data');
    await app.control(words.download).waitFor();
    await app.switchTo(words.child);

    const saved = app.page.waitForEvent('download');
    await app.tap(words.download);
    const { entry } = await json(await (await saved).createReadStream());
    expect(entry.map(({ resource }) => resource)).toMatchObject([
      { resourceType: 'Patient', identifier: [{ value: family.child.memberNo }] },
      { resourceType: 'Coverage' },
    ]);
    await app.offline();
    await app.tap(words.download);
    await app.see(words.offline);
  });
}

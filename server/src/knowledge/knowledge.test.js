import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isSafeLink } from '@rafiq/rules/knowledge/links';
import { searchOver } from '@rafiq/rules/knowledge/search';
import { startTestServer } from '../../testing/server.js';
import knowledge from './index.js';

const server = await startTestServer();
after(server.close);
await knowledge.demo.seed(server);
const family = await server.family();

const hub = async lang => (await family.get(`/articles?language=${lang}`)).items;

test('search forgives typing errors and Arabic spelling, and finds nothing for nonsense', async () => {
  const cases = {
    en: {
      'blod presure': /blood pressure/,
      ramadhan: /Ramadan/,
      deductable: /copay/,
      recipts: /Receipts/,
    },
    ar: {
      'الموافقه المسبقه': /الموافقة المسبقة/,
      'نسبه التحمل': /التحمّل/,
      'ظغط الدم': /ضغط الدم/,
      انترنت: /إنترنت/,
    },
  };
  for (const [lang, queries] of Object.entries(cases)) {
    const search = searchOver(await hub(lang));
    for (const [query, title] of Object.entries(queries))
      assert.match(search(query)[0].article.title, title);
    assert.deepEqual(search('xqzzvk'), []);
  }
});

test('only HTTPS and the app’s own links are safe', () => {
  for (const url of ['https://example.org/a?b=1', 'rafiq://claims/new']) assert.ok(isSafeLink(url));
  for (const url of [
    'http://example.org',
    'javascript:alert(1)',
    'file:///a',
    'tel:1',
    ' https://a',
    '//a',
  ]) {
    assert.equal(isSafeLink(url), false, url);
  }
});

test('staff publish, correct and remove an entry, which shows in its own language only', async () => {
  const entry = ['--kind', 'faq', '--language', 'ar', '--title', 'سؤال', '--body', 'جواب'];
  const { id } = JSON.parse(await server.office('--json', 'articles', 'publish', ...entry));
  assert.equal((await hub('ar')).at(-1).id, id);
  assert.ok((await hub('en')).every(article => article.id !== id));
  await server.office('articles', 'edit', id, '--body', 'جواب أوضح');
  assert.equal((await family.get(`/articles/${id}`)).body, 'جواب أوضح');
  await server.office('articles', 'remove', id);
  assert.equal((await family.request('GET', `/articles/${id}`)).status, 404);
});

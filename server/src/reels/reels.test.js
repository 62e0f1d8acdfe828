import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { CLIPS, fileOf } from './demo/clips.js';

const CLIP = fileOf(CLIPS[0], 'en');

let server, family;
before(async () => {
  server = await startTestServer();
  family = await server.family();
});
after(() => server.close());

const publish = (bytes, lang = 'en') =>
  server.staff.request('POST', `/staff/reels?language=${lang}&title=Walk`, bytes, {
    'content-type': 'video/mp4',
  });

test('a video is served whole and by any range, across its stored parts', async () => {
  const padding = randomBytes(600_000);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const video = Buffer.concat([await readFile(CLIP), padding]);
  const size = video.length;
  const { id, videoUrl, durationSec } = (await publish(video)).body;
  assert.equal(durationSec, 12);

  const read = range => server.anonymous.request('GET', videoUrl, undefined, range && { range });
  for (const range of [undefined, 'bytes=5-2', 'bytes=0-1,4-5', 'bytes=-']) {
    const { status, body } = await read(range);
    assert.ok(status === 200 && body.equals(video), range);
  }
  for (const [range, start, end] of [
    ['0-1', 0, 1],
    ['262143-524288', 262143, 524288],
    ['262144-', 262144, size - 1],
    ['-100', size - 100, size - 1],
    ['10-99999999999', 10, size - 1],
  ]) {
    const { status, headers, body } = await read(`bytes=${range}`);
    assert.deepEqual([status, headers['content-range']], [206, `bytes ${start}-${end}/${size}`]);
    assert.ok(body.equals(video.subarray(start, end + 1)), range);
  }
  assert.equal((await read(`bytes=${size}-`)).status, 416);

  await server.staff.delete(`/staff/reels/${id}`);
  assert.equal((await read()).status, 404);
});

test('members get the reels of their language, and a file that would not play is refused', async () => {
  const clip = await readFile(CLIP);
  const otherCodec = Buffer.from(clip.toString('latin1').replace('avcC', 'hvcC'), 'latin1');
  const tenBit = Buffer.from(clip).fill(110, clip.indexOf('avcC') + 5, clip.indexOf('avcC') + 6);
  for (const bytes of [
    clip.subarray(0, 9000),
    otherCodec,
    tenBit,
    Buffer.from('not a video at all'),
  ]) {
    assert.equal((await publish(bytes, 'ar')).body.error.code, 'videoUnplayable');
  }
  await server.office('reels', 'add', fileURLToPath(CLIP), '--language', 'ar', '--title', 'امشِ');
  const titles = async lang => (await family.get(`/reels?lang=${lang}`)).items.map(r => r.title);
  assert.deepEqual([await titles('ar'), await titles('en')], [['امشِ'], []]);
});

test('an offer lasts through its last day in the insurer’s zone', async () => {
  const offer = { title: 'Gym', partner: 'Club', terms: 'Once', code: 'GYM' };
  const past = await server.staff.request('POST', '/staff/offers', {
    ...offer,
    validTo: '2026-03-01',
  });
  assert.equal(past.body.error.code, 'offerEnded');
  await server.staff.post('/staff/offers', { ...offer, validTo: '2026-03-02' });
  const codes = async () => (await family.get('/offers')).items.map(({ code }) => code);
  await server.advance(13 * 60);
  assert.deepEqual(await codes(), ['GYM']);
  await server.advance(60);
  assert.deepEqual(await codes(), []);
});

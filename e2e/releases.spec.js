import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createMemberClient } from '../server/src/demo/client.js';
import { startTestServer } from '../server/testing/server.js';
import { expect, test as base } from './support/fixtures.js';

const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

for (const archive of readdirSync(RELEASES).filter(file => file.endsWith('.tar.xz'))) {
  const test = base.extend({
    // eslint-disable-next-line no-empty-pattern
    server: async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'rafiq-release-'));
      execFileSync('tar', ['-xf', join(RELEASES, archive), '-C', folder]);
      const server = await startTestServer({ folder, now: '2026-03-02T07:10:00Z' });
      await use({ ...server, release: JSON.parse(readFileSync(join(folder, 'release.json'))) });
      await server.close();
      rmSync(folder, { recursive: true });
    },
    storageState: ({ server }, use) =>
      use({ cookies: [], origins: [{ ...server.release.phone, origin: server.url }] }),
  });

  test(`the database, files and phone of ${archive} open whole`, async ({ app, page, server }) => {
    const { writtenAt, claimId, account } = server.release;
    const family = await createMemberClient(server, 'T0001-1');
    const claim = await family.get(`/claims/${claimId}`);
    expect(claim).toMatchObject({ status: 'approved', approvedAmount: 800 });
    expect((await family.get(claim.attachments[0])).subarray(0, 2).toString('hex')).toBe('ffd8');
    expect((await family.get('/bank-account')).iban).toBe('SA0380000000608010167519');
    expect(
      (await server.staff.get(`/staff/members?identifier=${account.nationalId}`)).items,
    ).toHaveLength(4);
    expect((await family.get('/pre-approvals')).items).toMatchObject([{ status: 'pending' }]);
    expect((await family.get('/callbacks')).items).toMatchObject([{ status: 'open' }]);
    expect((await family.get('/alerts')).items).toMatchObject([{ severity: 'warn' }]);
    expect((await family.get('/vitals/series?kind=bp&days=7')).items).toMatchObject([{ max: 150 }]);

    // The phone was left in flight mode.
    await page.clock.setSystemTime(writtenAt);
    await page.goto(`${server.url}#claims`);
    for (const text of ['You are offline', 'Stored Clinic', 'Queued Clinic', 'Draft Clinic']) {
      await app.see(text);
    }
    await app.online();
    await expect.poll(async () => (await family.get('/claims')).items).toHaveLength(2);
    const [queued] = (await family.get('/claims')).items;
    expect((await family.get(`/claims/${queued.id}`)).attachments).toHaveLength(2);
  });
}

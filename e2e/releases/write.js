// Stores what this version writes: a server's data folder and a phone with unsent work. Run it once
// for each release, and never change an archive: releases.spec.js opens them all.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { claimant } from '../../server/testing/claims.js';
import { startTestServer } from '../../server/testing/server.js';
import config from '../playwright.config.js';
import { claimForm } from '../support/claims.js';
import { driverOf } from '../support/driver.js';

const { version } = JSON.parse(readFileSync('package.json'));
const folder = mkdtempSync(join(tmpdir(), 'rafiq-release-'));
const server = await startTestServer({ folder });
const { staff } = server;

const family = await claimant(server);
const memberId = family.principal.id;
const claim = await family.file({ providerName: 'Stored Clinic' });
await staff.post(`/staff/claims/${claim.id}/status`, { status: 'approved' });
const lines = [{ service: 'MRI', requestedQty: 1 }];
await staff.post('/staff/pre-approvals', { memberId, providerName: 'Stored Hospital', lines });
await family.post('/callbacks', { topic: 'cover', phone: family.phone });
const reading = { kind: 'bp', value: 150, value2: 90, unit: 'mmHg', source: 'manual' };
await family.post('/vitals', {
  memberId,
  readings: [{ ...reading, takenAt: server.services.clock.now() }],
});

const browser = await chromium.launch(config.use.launchOptions);
const page = await browser.newPage({ viewport: config.use.viewport });
const app = driverOf(page, server);
await app.signIn(family);
await app.settled();
await app.offline();
const form = claimForm(app);
await app.open('claims/new');
await form.fill({ date: server.today(), provider: 'Queued Clinic' });
await form.submit();
await app.see('Not sent yet');
await app.open('claims/new');
await app.fill('Provider', 'Draft Clinic');
await app.settled();

const { origins } = await page.context().storageState({ indexedDB: true });
const { nationalId, phone } = family;
const release = {
  phone: origins[0],
  writtenAt: Date.now(),
  account: { nationalId, phone },
  claimId: claim.id,
};
writeFileSync(join(folder, 'release.json'), JSON.stringify(release));
await browser.close();
await server.close();
execFileSync('tar', ['-cJf', `e2e/releases/${version}.tar.xz`, '-C', folder, '.']);
rmSync(folder, { recursive: true });

import { addDays } from '@rafiq/rules/common/calendar';
import { expect, test } from './support/fixtures.js';

const URGENT = 'Very high blood pressure';

const alertsOf = async (family, { id }) => (await family.get(`/alerts?memberId=${id}`)).items;
const readingsOf = async (family, kind) =>
  (await family.get(`/vitals?memberId=${family.principal.id}&kind=${kind}`)).items;

async function enterPressure(app, systolic, diastolic) {
  await app.open('readings/new');
  await app.fill('Systolic (top)', systolic);
  await app.fill('Diastolic (bottom)', diastolic);
  await app.tap('Save reading');
}

async function seeUrgentAlert(app) {
  await app.see(URGENT);
  await expect(app.control('Urgent doctor')).toBeVisible();
  await expect(app.control(/Call emergency services: \d+/)).toBeVisible();
}

test('acceptance 5: 185/95 raises an urgent alert with the urgent-doctor button', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await app.signIn(family);
  await enterPressure(app, '95', '185');
  await app.see('Diastolic pressure must be lower than systolic');
  await enterPressure(app, '١٨٥', '95');
  await seeUrgentAlert(app);
  await app.see('Blood pressure was 185/95 mmHg');
  await app.see('This is not a diagnosis');
  await app.see('this alert goes to the care team in 15 minutes');
  expect(await alertsOf(family, family.principal)).toMatchObject([{ severity: 'urgent' }]);

  await app.tap('Add a new reading');
  await app.fill('Systolic (top)', '182');
  await app.fill('Diastolic (bottom)', '92');
  await app.tap('Save reading');
  await seeUrgentAlert(app);
  await app.tap('See the readings');
  await app.tap('Delete 182/92 mmHg');
  await app.tap('Delete');
  await app.notSee('182/92');
  await app.tap('Delete 185/95 mmHg');
  await app.tap('Delete');
  await app.see('No readings yet');
  await app.tap('Back');
  await app.see('This alert is no longer here');
  expect(await alertsOf(family, family.principal)).toEqual([]);
});

test('acceptance 5: offline the alert shows at once, outlives a restart and is one after syncing', async ({
  app,
  server,
}) => {
  const family = await server.family();
  const longAgo = `${addDays(server.today(), -80)}T09:00:00Z`;
  await family.post('/vitals', {
    memberId: family.child.id,
    readings: [{ kind: 'weight', value: 24.5, unit: 'kg', takenAt: longAgo, source: 'manual' }],
  });
  await app.signIn(family);
  await app.settled();
  await app.offline();
  await enterPressure(app, '185', '95');
  await seeUrgentAlert(app);
  await app.see('The care team cannot see this alert until it has been sent');

  await app.restart();
  await seeUrgentAlert(app);
  await app.tap('Acknowledge');
  await app.tap('Exercise');
  await app.tap('I have seen this alert');
  await app.see('Cause: Exercise');
  await app.open(`health?memberId=${family.child.id}`);
  await app.tap('90 days');
  const chart = app.page.getByRole('img', { name: /Weight, .* highest 24.5 kg/ });
  await chart.click();
  await expect(chart.getByText('24.5 kg')).toBeVisible();
  expect(await alertsOf(family, family.principal)).toEqual([]);

  await app.online();
  await expect
    .poll(() => alertsOf(family, family.principal))
    .toMatchObject([{ severity: 'urgent', acknowledged: true, cause: 'exercise' }]);
  await app.open(`alerts?memberId=${family.principal.id}`);
  await app.notSee('Not sent yet');
  await expect(app.texts(URGENT)).toHaveCount(1);
});

test('acceptance 6: a goal of 8,000 steps is met by syncing 8,200', async ({ app, server }) => {
  const family = await server.family();
  await app.signIn(family);
  await app.open('goals/new');
  await app.fill('Target', '8000');
  await app.tap('Save goal');
  await app.see('Goal set');
  await app.open('goals');
  await app.see('In progress');

  await app.open('devices');
  await app.see('No devices connected');
  await app.page.evaluate(
    at => {
      globalThis.healthStandIn.reset({ invented: false, refused: ['glucose'] });
      globalThis.healthStandIn.add([{ type: 'steps', at, value: 8200 }]);
    },
    Date.parse(`${server.today()}T05:00:00Z`),
  );
  await app.tap('Connect Health Connect');
  await app.see('Synced 1 reading');
  await app.see('Not allowed: Glucose');
  await app.open('goals');
  await app.see(/^Met$/);
  await app.see('Latest: 8,200 steps');
});

test('a glucose in the wrong unit is asked about, and a condition moves the risk score', async ({
  app,
  server,
}) => {
  const family = await server.family();
  await app.signIn(family);
  await app.tap('Health risk');
  await app.see('From age alone, until there are readings');
  await app.open('readings/new?kind=glucose');
  await app.tap('mmol/L');
  await app.fill('Glucose', '110');
  await app.tap('Save reading');
  await app.see('Did you mean mg/dL?');
  await app.tap('Save as 110 mg/dL');
  await app.see('Reading saved');
  expect((await readingsOf(family, 'glucose'))[0].value).toBeCloseTo(6.11, 2);

  await app.open('conditions');
  await app.tap('Add a condition');
  await app.tap('Asthma');
  await app.tap('Save condition');
  await app.see(/^Self-reported$/);
  await app.open('risk');
  await expect(app.page.getByRole('progressbar', { name: 'Asthma' })).toBeVisible();
  await app.tap('Conditions');
  await app.tap('Mark resolved');
  await app.see(/^Resolved$/);
  await app.open('risk');
  await expect(app.page.getByRole('progressbar', { name: 'Asthma' })).toHaveCount(0);
});

test('a device syncs on opening and in the background, for the member it was connected for', async ({
  app,
  server,
}) => {
  const family = await server.family();
  const standIn = (name, argument) =>
    app.page.evaluate(([call, value]) => globalThis.healthStandIn[call](value), [name, argument]);
  const at = Date.parse(`${server.today()}T06:00:00Z`);
  await app.signIn(family);
  await app.open('devices');
  await app.see('No devices connected');
  await standIn('set', { status: 'missing' });
  await app.restart();
  await app.open('devices');
  await app.see('Health data is not available on this phone');

  const refused = ['hr', 'resting', 'bp', 'glucose', 'spo2', 'weight', 'steps'];
  await standIn('reset', { invented: false, refused });
  await app.restart();
  await app.open('devices');
  await app.tap('Connect Health Connect');
  await app.see('Rafiq may not read your health data');
  await app.tap('Open settings');
  await app.tap('Connect Health Connect');
  await app.see('Everything is up to date');

  await standIn('add', [{ type: 'weight', at, value: 81 }]);
  await app.restart();
  await expect.poll(() => readingsOf(family, 'weight')).toMatchObject([{ value: 81 }]);
  await app.open('devices');
  await app.see('Synced 1 reading');

  await app.open(`health?memberId=${family.child.id}`);
  await standIn('add', [{ type: 'glucose', at, value: 48 }]);
  await app.page.evaluate(() => globalThis.grantBackgroundTime({ headless: true }));
  await app.see('Take fast sugar now');
  expect(await alertsOf(family, family.principal)).toMatchObject([{ kind: 'glucose_low' }]);
  expect(await alertsOf(family, family.child)).toEqual([]);
});

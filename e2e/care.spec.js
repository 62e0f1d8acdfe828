import { MINUTE } from '@rafiq/rules/common/calendar';
import { seed as seedProviders } from '../server/src/providers/demo.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(({ server }) => seedProviders(server));

const slotIn = (server, minutes, mode, service) =>
  server.staff.post('/staff/slots', {
    providerId: 'DEMO-2',
    mode,
    service,
    start: new Date(server.services.clock.now().getTime() + minutes * MINUTE),
  });
const callOf = app => app.page.frameLocator('iframe[title="Video call"]');

/** Waits until a side of the call has decoded moving pictures from the other. */
const seesVideo = side =>
  expect
    .poll(() =>
      side
        .locator('#remote')
        .evaluate(video => video.videoWidth && video.getVideoPlaybackQuality().totalVideoFrames),
    )
    .toBeGreaterThan(5);

test('acceptance 7: Join is disabled 30 minutes before; at 10 the call opens, for its two sides only', async ({
  app,
  server,
  context,
}) => {
  const family = await server.family();
  await slotIn(server, 30, 'virtual', 'general');
  await app.signIn(family);
  await app.open('book');
  await app.tap('Video');
  await app.choose('Specialty or vaccination', 'General practice');
  await app.choose('Provider', 'Palm Family Clinic');
  await app.tap(/^10:3\d$/);
  await app.tap('Confirm booking');
  await expect(app.control('Join', { exact: true })).toBeDisabled();
  await expect(app.control('Cancel', { exact: true })).toBeDisabled();

  await server.advance(20);
  await app.tap('Join');
  const member = callOf(app);
  await expect(member.getByText('Waiting for the other side')).toBeVisible();
  const [{ id }] = (await family.get('/appointments')).items;
  const { url } = JSON.parse(await server.office('--json', 'appointments', 'join', id));
  const [clinician, stranger] = [await context.newPage(), await context.newPage()];
  await stranger.goto(url.slice(0, -4));
  await expect(stranger.getByText('This call link is not valid')).toBeVisible();
  await clinician.goto(url);
  await seesVideo(clinician);
  await seesVideo(member);

  await member.getByRole('button', { name: 'Mute' }).click();
  await member.getByRole('button', { name: 'Camera off' }).click();
  const sending = video => video.srcObject.getTracks().map(track => track.enabled);
  expect(await member.locator('#local').evaluate(sending)).toEqual([false, false]);
  await member.getByRole('button', { name: 'Hang up' }).click();
  await expect(clinician.getByText('The other side has left')).toBeVisible();
  await app.tap('Join');
  await seesVideo(callOf(app));
});

test('a dependent’s upcoming appointment opens offline', async ({ app, server }) => {
  const family = await server.family();
  const slot = await slotIn(server, 7 * 60, 'home', 'vaccination');
  await family.post('/appointments', {
    memberId: family.child.id,
    slotId: slot.id,
    mode: 'home',
    service: 'vaccination',
    address: '9 Dune Lane',
  });
  await app.signIn(family);
  await app.settled();
  await app.offline();
  await app.open(`appointments?memberId=${family.child.id}`);
  await app.see('9 Dune Lane');
});

test('a home vaccination needs an address and a connection, loses its slot to a rival, and is cancelled', async ({
  app,
  server,
}) => {
  const [family, rival] = [await server.family(), await server.family()];
  const first = await slotIn(server, 5 * 60, 'home', 'vaccination');
  await slotIn(server, 6 * 60, 'home', 'vaccination');
  await app.signIn(family);
  await app.open(`providers/${first.providerId}`);
  await app.tap('Book a consultation');
  await app.tap('At home');
  await app.choose('Specialty or vaccination', 'Vaccination');
  await app.tap(/^15:0\d$/);
  await app.tap('Confirm booking');
  await app.see('This is required');
  await app.fill('Home address', '7 Oasis Road');
  await rival.post('/appointments', {
    memberId: rival.child.id,
    slotId: first.id,
    mode: 'home',
    service: 'vaccination',
    address: 'x',
  });
  await app.tap('Confirm booking');
  await app.see('This time is no longer free');

  await app.tap(/^16:0\d$/);
  await app.offline();
  await app.tap('Confirm booking');
  await app.see('This needs a connection');
  await app.online();
  await app.tap('Confirm booking');
  await app.see('7 Oasis Road');
  await app.tap('Cancel');
  await app.tap('Cancel appointment');
  await app.see('No upcoming appointments');
});

test('the urgent doctor: a live place, failure after 15 minutes, a retry, and a call that recovers', async ({
  app,
  server,
}) => {
  const [family, ahead] = [await server.family(), await server.family()];
  const { id } = await ahead.post('/urgent-sessions', {
    memberId: ahead.child.id,
    reason: 'Fever',
  });
  await app.signIn(family);
  await app.open(`urgent?memberId=${family.son.id}`);
  await app.fill('What is wrong?', 'Dizzy');
  await app.tap('Call a doctor');
  await app.see('You are number 2 in the queue');
  await app.see('Emergency: call 997');
  await ahead.post(`/urgent-sessions/${id}/end`);
  await app.see('You are next');
  await server.advance(15);
  await app.tap('Request a callback');
  await app.field('Phone number').waitFor();
  await app.tap('Back');
  await app.tap('Try again');
  await app.see('You are next');

  await app.setPhone({ denied: ['microphone'] });
  const session = await server.staff.post('/staff/urgent-sessions/next');
  expect(session).toMatchObject({ fullName: 'Omar Al-Noor', reason: 'Dizzy' });
  await app.see('The doctor cannot hear you');
  await app.setPhone({ denied: [] });
  await app.page.route('**/call?*', route => route.abort(), { times: 1 });
  await app.tap('Try again');
  await app.notSee('The doctor cannot hear you');
  await app.see('The call could not be connected');
  await app.tap('Try again');
  await callOf(app).getByRole('button', { name: 'Hang up' }).click();
  await app.see('What is wrong?');
  expect((await family.get(`/urgent-sessions/${session.id}`)).status).toBe('ended');
});

test('acceptance 12: with location denied, the city selector shows and the list still loads', async ({
  app,
  server,
}) => {
  await app.signIn(await server.family());
  await app.setPhone({ denied: ['location'] });
  await app.open('providers');
  await app.see('Al Amal Hospital');
  await app.tap('Open settings');
  expect(await app.events('settings')).toHaveLength(1);
  await app.choose('City', 'Jeddah');
  await app.notSee('Al Amal Hospital');
  await app.see('Coral Coast Hospital');

  await app.tap('Back');
  await app.setPhone({ denied: [] });
  await app.tap('Care');
  await app.tap('Find a provider');
  await app.see('Hospital · Riyadh · 1.0 km');
  await app.tap('Filters');
  await app.tap('2 km');
  await app.tap('Done');
  await app.notSee('Pearl Dental Clinic');
  await app.fill('Name or specialty', 'صيدليه');
  await app.notSee('Al Amal Hospital');
  await app.tap('Map');
  await app.tap('Dew Pharmacy');
  await app.see('Daily, 08:00 to midnight');
});

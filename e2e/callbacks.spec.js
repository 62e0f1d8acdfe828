import { expect, LANGUAGES, test } from './support/fixtures.js';

const latestOf = async family => (await family.get('/callbacks')).items[0];

for (const language of LANGUAGES) {
  const say = (en, ar) => ({ en, ar })[language];

  test(`a callback goes live from booked through no answer to closed (${language})`, async ({
    app,
    server,
  }) => {
    const family = await server.family();
    const preApproval = await server.staff.post('/staff/pre-approvals', {
      memberId: family.principal.id,
      providerName: 'Palm Clinic',
      lines: [{ service: 'MRI', requestedQty: 1 }],
    });
    await app.signIn(family, language);
    await app.open(`pre-approvals/${preApproval.id}`);
    await app.tap(say('Request a callback', 'اطلب اتصالًا'));
    await app.tap(say('Choose a time', 'اختر وقتًا'));
    await app.choose(say('Time', 'الوقت'), say('14:00–14:30', '14:00 إلى 14:30'));
    await app.fill(say('Phone number', 'رقم الهاتف'), '05012');
    await app.tap(say('Book the call', 'احجز الاتصال'));
    await app.see(say('Enter a full phone number', 'أدخل رقم هاتف كاملًا'));
    await app.fill(say('Phone number', 'رقم الهاتف'), '٠٥٠٠٠٠٠٠٠٩');
    await app.tap(say('Book the call', 'احجز الاتصال'));
    await app.see(say('have your ID ready', 'فجهّز هويتك'));
    await app.see(say('Today, 14:00–14:30', 'اليوم، من 14:00 إلى 14:30'));
    const { id, phone, recordId } = await latestOf(family);
    expect([phone, recordId]).toEqual(['+966500000009', preApproval.id]);

    const act = (path, body) => server.staff.post(`/staff/callbacks/${id}/${path}`, body);
    await server.advance(4 * 60 + 5);
    await act('take');
    await app.see(say('We are calling now', 'نتصل بك الآن'));
    await act('attempts', { result: 'no_answer' });
    await app.see(say('Today, 15:00–15:30', 'اليوم، من 15:00 إلى 15:30'));
    await act('attempts', { result: 'no_answer' });
    await app.see(say('This is our last try', 'محاولتنا الأخيرة'));
    await act('attempts', { result: 'no_answer' });
    await app.tap(say('Call me again', 'اتصلوا بي مجددًا'));
    await app.see(say('If we miss you', 'إن لم ترد'));

    const again = await latestOf(family);
    expect([again.status, again.phone, again.recordId]).toEqual(['open', phone, recordId]);
    await server.staff.post(`/staff/callbacks/${again.id}/status`, { status: 'closed' });
    await app.see(say('This request is closed', 'أُغلق هذا الطلب'));
  });
}

test.describe('on a phone in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('a request made offline gets the next free window, then is moved and cancelled', async ({
    app,
    server,
  }) => {
    const family = await server.family();
    await app.signIn(family);
    await app.open('support');
    await app.see('Working days, 05:00 to 17:00');
    await app.tap('Open WhatsApp');
    await app.see('WhatsApp is not on this phone');
    await app.tap('Request a callback');
    await app.tap('My cover');
    await app.tap('Choose a time');
    await app.see('07:30–08:00');
    await app.offline();
    await app.tap('Book the call');
    await app.see('we book the next free one');

    await server.advance(125);
    await app.online();
    await app.tap('My cover');
    await app.see('so we booked the next free one');
    await app.see('Today, 09:30–10:00');

    await app.tap('Change the time');
    await app.choose('Day', 'Tomorrow');
    await app.tap('Move the call');
    await app.see('Tomorrow, 10:00–10:30');
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await app.offline();
    await app.tap('Cancel the call');
    await app.page.getByRole('dialog').waitFor();
    await app.tap('Cancel the call');
    await app.see('Not sent yet');
    await app.online();
    await app.see('This call is cancelled');
  });
});

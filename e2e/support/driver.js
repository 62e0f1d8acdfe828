import { expect } from '@playwright/test';

const CONTROLS = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox'];

const WORDS = {
  en: {
    name: 'English',
    identifier: 'National ID or membership number',
    send: 'Send code',
    code: 'SMS code',
    done: 'Done',
    switch: 'Switch person',
  },
  ar: {
    name: 'العربية',
    identifier: 'رقم الهوية أو رقم العضوية',
    send: 'أرسل الرمز',
    code: 'رمز التحقق',
    done: 'تم',
    switch: 'تبديل الشخص',
  },
};

async function readStorage() {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const entries = Object.entries(localStorage);
  for (const { name } of await indexedDB.databases()) {
    const database = await done(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      const textOf = value =>
        value instanceof Uint8Array ? new TextDecoder().decode(value) : JSON.stringify(value);
      entries.push(...keys.map((key, index) => [key, textOf(values[index])]));
    }
  }
  return entries;
}

/** A member's hands and eyes on the preview. Only what is in view is found, a sheet's first. */
export function driverOf(page, server) {
  let words = WORDS.en;
  const inView = locator => locator.filter({ visible: true });
  const dialog = page.getByRole('dialog').last();

  const app = {
    page,
    text: text => inView(page.getByText(text)).first(),
    texts: text => inView(page.getByText(text)),
    field: label => page.getByRole('textbox', { name: label, exact: true }).last(),

    /** A control by its name: the whole name if one has it, else a part of it or a pattern. */
    control(name, { within = page, exact } = {}) {
      return CONTROLS.map(role => within.getByRole(role, { name, exact }))
        .reduce((a, b) => a.or(b))
        .first();
    },

    async tap(name) {
      await app.control(name).waitFor();
      const within = (await dialog.count()) ? dialog : page;
      const whole = app.control(name, { within, exact: true });
      await ((await whole.count()) ? whole : app.control(name, { within })).click();
    },

    fill: (label, value) => app.field(label).fill(value),
    see: text => expect(app.text(text)).toBeVisible(),
    notSee: text => expect(app.texts(text)).toHaveCount(0),

    /** Chooses an option of a Select. */
    async choose(label, option) {
      await app.tap(`${label}:`);
      await app.tap(option);
    },

    /** Sets a DatePicker to `2026-03-01` or `08:00`. */
    async pick(label, value) {
      await app.tap(`${label}:`);
      await dialog.locator('input').fill(value);
      await app.tap(words.done);
    },

    async switchTo(name) {
      await app.tap(words.switch);
      await app.tap(name);
    },

    /** Follows `rafiq://<path>`. */
    open: path => page.evaluate(hash => (location.hash = hash), path),

    /** Starts the app for the first time and chooses a language. */
    async launch(language = 'en') {
      words = WORDS[language];
      await page.goto(server.url);
      await app.tap(words.name);
    },

    /** Signs in on the sign-in screen, as a test family or a demo account. */
    async enterCode({ nationalId, identifier = nationalId, phone }) {
      await server.db.deleteFrom('smsCodes').execute();
      await app.fill(words.identifier, identifier);
      await app.tap(words.send);
      await app.field(words.code).waitFor();
      await app.fill(words.code, (await server.latestSms(phone)).code);
      await page.getByRole('tablist').waitFor();
    },

    async signIn(account, language) {
      await app.launch(language);
      await app.enterCode(account);
    },

    /** Kills the app and starts it again. */
    restart: () => page.reload(),

    /** Changes the pretend phone's settings, such as `{ denied: ['location'] }`. */
    setPhone: settings => page.evaluate(changes => globalThis.phone.set(changes), settings),
    offline: () => app.setPhone({ flightMode: true }),
    online: () => app.setPhone({ flightMode: false }),

    /** What the app asked of the phone, such as each `share` or `notification`. */
    events: kind =>
      page.evaluate(wanted => globalThis.phone.events.filter(one => one.kind === wanted), kind),

    /** All that the pretend phone stores, as `[key, text]` pairs. */
    storage: () => page.evaluate(readStorage),

    /** Waits until the app has stopped fetching, which includes its offline copies. */
    async settled() {
      const count = () => page.evaluate(() => performance.getEntriesByType('resource').length);
      await page.evaluate(() => performance.setResourceTimingBufferSize(10_000));
      for (let before; before !== (before = await count());) await page.waitForTimeout(2500);
    },
  };
  return app;
}

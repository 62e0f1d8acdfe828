import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { joi } from '@rafiq/rules/common/schema';
import { listSetting } from '../core/config.js';
import { htmlPage } from '../pages/html.js';
import { serveSignalling } from './signalling.js';
import texts from './texts.js';

const SOCKET_IO = pathToFileURL(createRequire(import.meta.url).resolve('socket.io/package.json'));
const ASSETS = {
  'call.css': ['text/css', new URL('page/call.css', import.meta.url)],
  'call.js': ['text/javascript', new URL('page/call.js', import.meta.url)],
  'socket.js': ['text/javascript', new URL('client-dist/socket.io.esm.min.js', SOCKET_IO)],
};
const ICONS = {
  audio: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5 11a7 7 0 0 0 14 0M12 18v3',
  video: 'M3 7h12v10H3zM15 11l6-3v8l-6-3',
  hangUp: 'M2 13c5.5-5 14.5-5 20 0l-2 3-4-1.5V12c-2.5-.7-5.5-.7-8 0v2.5L4 16z',
};

function render({ t }) {
  const states = Object.keys(texts.callPage.states).map(
    state => `<span data-state="${state}" hidden>${t(`callPage.states.${state}`)}</span>`,
  );
  const controls = Object.entries(ICONS).map(
    ([name, path]) =>
      `<button id="${name}"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>${t(`callPage.${name}`)}</button>`,
  );
  return {
    title: t('callPage.title'),
    body: `<link rel="stylesheet" href="/call/call.css">
<main>
  <video id="remote" autoplay playsinline></video>
  <video id="local" autoplay playsinline muted></video>
  <p role="status">${states.join('')}</p>
  <nav>${controls.join('')}</nav>
</main>
<script type="module" src="/call/call.js"></script>`,
  };
}

function plugin(app, services) {
  serveSignalling(services);
  app.get('/call', htmlPage(services, render));
  for (const [name, [type, file]] of Object.entries(ASSETS)) {
    app.get(`/call/${name}`, (request, reply) => {
      reply.type(type);
      return readFile(file);
    });
  }
}

const settings = {
  STUN_URLS: listSetting(joi.string().pattern(/^stuns?:\S+$/)),
  TURN_URLS: listSetting(joi.string().pattern(/^turns?:\S+$/)),
  TURN_SECRET: joi.string().when('TURN_URLS', { is: joi.exist(), then: joi.required() }),
};

export default { plugin, settings, texts: [texts] };

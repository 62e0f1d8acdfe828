import '@shopify/flash-list/jestSetup';
import { LANGUAGES } from '@rafiq/rules/common/translations';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { linkTo } from '../../e2e/support/linkTo';
import App from '../App';
import { chooseLanguage, signOut } from '../src/api/account';
import { get } from '../src/api/client';
import { queryClient } from '../src/api/queries';
import { i18n } from '../src/i18n';
import { allScreens, isInView, openLink } from '../src/navigation/links';
import { contributions } from '../src/registry';
import { reportCrash } from '../src/services/crashReports';
import { settings } from '../src/settings';
import { startServer } from './support/server';

jest.mock('../src/services/crashReports');
// These stand-ins draw HTML, which only the preview can show.
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker' }));
jest.mock('react-native-video', () => 'Video');

const PATIENT = { timeout: 60_000, interval: 10 };

let server;
beforeAll(async () => {
  server = await startServer();
  settings.serverUrl = server.url;
});
afterAll(() => server.stop());

async function signIn({ identifier, phone }) {
  const field = name => screen.findByLabelText(i18n.t(name), {}, PATIENT);
  await fireEvent.press(await screen.findByText('English', {}, PATIENT));
  await fireEvent.changeText(await field('auth.identifier'), identifier);
  await fireEvent.press(screen.getByText(i18n.t('auth.sendCode')));
  const boxes = await field('form.code');
  const { code } = await server.call(`/demo/sms?phone=${encodeURIComponent(phone)}`);
  await fireEvent.changeText(boxes, code);
  await screen.findAllByRole('tab', {}, PATIENT);
}

async function visit(link) {
  await act(async () => openLink(link));
  // An answer can draw a part that asks for more.
  do await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENT);
  while (await act(() => new Promise(resolve => setTimeout(resolve))).then(isBusy));
}
const isBusy = () => queryClient.isFetching() > 0;

test('every link opens its screen with React Native’s components, in both languages', async () => {
  const complaints = [];
  const complain = (...parts) => {
    const text = format(...parts);
    // The server's answers arrive when they will, outside any act().
    if (!text.includes('act(...)')) complaints.push(text);
  };
  jest.spyOn(console, 'error').mockImplementation(complain);
  jest.spyOn(console, 'warn').mockImplementation(complain);
  reportCrash.mockImplementation(complain);

  for (const setup of contributions('setup')) setup();
  await render(<App />);
  await signIn((await server.call('/demo')).accounts[1]);
  const family = { get, members: (await get('/members')).items };
  const paths = Object.values(allScreens()).flatMap(({ path }) => path ?? []);
  try {
    for (const language of LANGUAGES) {
      await act(() => chooseLanguage(language));
      for (const path of paths) {
        const link = `rafiq://${await linkTo(path, family)}`;
        await visit(link);
        expect({ path, complaints, open: isInView(link) }).toEqual({
          path,
          complaints: [],
          open: true,
        });
        expect(screen.getAllByRole('heading')).not.toEqual([]);
        await visit('rafiq://home');
      }
    }
  } finally {
    await act(() => signOut());
  }
}, 600_000);

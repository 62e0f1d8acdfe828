import { Linking } from 'react-native';
import { openWhatsApp } from './whatsApp';

test('the chat opens with its text intact, and a phone without WhatsApp says so', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
  expect(await openWhatsApp('+447700900123', 'A&B #1')).toBe(true);
  expect(openURL).toHaveBeenCalledWith('whatsapp://send?phone=447700900123&text=A%26B%20%231');
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  expect(await openWhatsApp('+447700900123', '')).toBe(false);
});

import { Linking } from 'react-native';

/** Opens a chat with an E.164 number, with `text` typed in. Gives false if WhatsApp is missing. */
export const openWhatsApp = (phone, text) =>
  Linking.openURL(`whatsapp://send?phone=${phone.slice(1)}&text=${encodeURIComponent(text)}`).then(
    () => true,
    () => false,
  );

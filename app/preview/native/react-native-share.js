import { fileUrl } from '../fileUrl';
import { phone } from '../phone';

export default {
  /** A shared file is downloaded. */
  async open({ url, type, message }) {
    phone.record('share', { url, type, message });
    if (url && globalThis.document) {
      const link = { href: await fileUrl(url, type), download: url.split('/').at(-1) };
      Object.assign(document.createElement('a'), link).click();
    }
    return { success: true, message: '' };
  },
};

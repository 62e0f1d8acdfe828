import { newReceipt } from '../../server/testing/claims.js';

const WORDS = {
  en: {
    date: 'Service date',
    yesterday: 'Yesterday',
    provider: 'Provider',
    benefit: 'Benefit',
    dental: 'Dental treatment',
    amount: 'Amount',
    gallery: 'Gallery',
    view: 'View file',
    submit: 'Submit claim',
  },
  ar: {
    date: 'تاريخ الخدمة',
    yesterday: 'أمس',
    provider: 'مقدم الخدمة',
    benefit: 'المنفعة',
    dental: 'علاج الأسنان',
    amount: 'المبلغ',
    gallery: 'الصور',
    view: 'اعرض الملف',
    submit: 'قدّم المطالبة',
  },
};

const upload = ({ bytes, name, type }) => ({ buffer: bytes, name, mimeType: type });

export const photos = async count =>
  (await Promise.all(Array.from({ length: count }, newReceipt))).map(upload);

/** The steps of the claim form, in a language. */
export function claimForm(app, language = 'en') {
  const words = WORDS[language];
  const form = {
    async choose(source, files) {
      const chooser = app.page.waitForEvent('filechooser');
      await app.tap(source);
      await (await chooser).setFiles(files);
    },

    async addPhotos(count) {
      await form.choose(words.gallery, await photos(count));
      await app.control(`${words.view} ${count}`).waitFor();
    },

    /** A dental bill with two photos, from yesterday unless it has a `date`. */
    async fill({ date, provider = 'Pearl Dental', amount = '1000' } = {}) {
      await (date ? app.pick(words.date, date) : app.tap(words.yesterday));
      await app.fill(words.provider, provider);
      await app.choose(words.benefit, words.dental);
      await app.fill(words.amount, amount);
      await form.addPhotos(2);
    },

    submit: () => app.tap(words.submit),
  };
  return form;
}

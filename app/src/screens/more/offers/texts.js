export default {
  offers: {
    title: { en: 'Offers', ar: 'العروض' },
    hint: { en: 'Discounts for members', ar: 'خصومات حصرية للأعضاء' },
    until: { en: 'Until {{date}}', ar: 'حتى {{date}}' },
    code: { en: 'Your code', ar: 'رمز الخصم' },
    terms: { en: 'Terms', ar: 'الشروط' },
    copy: { en: 'Copy the code', ar: 'انسخ الرمز' },
    copied: { en: 'Copied', ar: 'تم النسخ' },
    none: { en: 'No offers just now', ar: 'لا توجد عروض حاليًا' },
    noneHint: {
      en: 'New ones from our partners appear here.',
      ar: 'تظهر هنا العروض الجديدة من شركائنا.',
    },
  },
};

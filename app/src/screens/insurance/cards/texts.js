export default {
  cards: {
    title: { en: 'Cards', ar: 'البطاقات' },
    hint: { en: 'For the whole family, even offline', ar: 'للعائلة كلها، حتى دون اتصال' },
    memberNo: { en: 'Member number', ar: 'رقم العضوية' },
    policyNo: { en: 'Policy number', ar: 'رقم الوثيقة' },
    class: { en: 'Class', ar: 'الفئة' },
    tier: { en: 'Network tier', ar: 'فئة الشبكة' },
    expires: { en: 'Valid until', ar: 'سارية حتى' },
    status: {
      active: { en: 'Active', ar: 'سارية' },
      upcoming: { en: 'Not started', ar: 'لم تبدأ' },
      suspended: { en: 'Suspended', ar: 'موقوفة' },
      expired: { en: 'Expired', ar: 'منتهية' },
    },
    newClaim: { en: 'File a claim', ar: 'قدّم مطالبة' },
    fullScreen: { en: 'Show full screen', ar: 'عرض بملء الشاشة' },
    atDesk: { en: 'Show at the desk', ar: 'اعرضها للاستقبال' },
    code: { en: 'QR code of the member number', ar: 'رمز الاستجابة السريعة لرقم العضوية' },
    bright: {
      en: 'The screen stays bright while this card is open.',
      ar: 'تبقى الشاشة ساطعة ما دامت البطاقة مفتوحة.',
    },
    none: { en: 'No card yet', ar: 'لا توجد بطاقة بعد' },
    noneHint: {
      en: 'A card appears here once a policy is issued.',
      ar: 'تظهر البطاقة هنا عند إصدار الوثيقة.',
    },
  },
};

export default {
  errors: {
    ibanChanged: {
      en: 'The member’s IBAN is not the one that you checked. Check the current one.',
      ar: 'آيبان العضو يختلف عن الذي تحققت منه. تحقق من الآيبان الحالي.',
    },
  },
  sms: {
    bankChanged: {
      en: 'Your Rafiq bank account was changed to one ending {{ending}}. If this was not you, call us now.',
      ar: 'تغيّر حسابك البنكي في رفيق إلى حساب ينتهي بـ {{ending}}. إن لم تكن أنت فاتصل بنا فورًا.',
    },
  },
  notifications: {
    bank: {
      verified: {
        title: { en: 'Bank account verified', ar: 'تم التحقق من حسابك البنكي' },
        body: {
          en: 'Approved cash claims will be paid to it.',
          ar: 'ستُحوَّل إليه المطالبات النقدية المعتمدة.',
        },
      },
      rejected: {
        title: { en: 'Bank account not accepted', ar: 'لم يُقبل حسابك البنكي' },
        body: {
          en: 'Check the details and save them again.',
          ar: 'راجع البيانات واحفظها من جديد.',
        },
      },
    },
  },
};

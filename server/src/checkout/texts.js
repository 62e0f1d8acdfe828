export default {
  checkoutPage: {
    test: { en: 'Test checkout', ar: 'دفع تجريبي' },
    testNote: {
      en: 'This is a test for order {{reference}}. No card is asked for and no money moves.',
      ar: 'هذه تجربة للطلب {{reference}}. لا تُطلب بطاقة ولا يُخصم أي مبلغ.',
    },
    pay: { en: 'Pay {{amount}}', ar: 'ادفع {{amount}}' },
    decline: { en: 'Decline the card', ar: 'رفض البطاقة' },
    done: { en: 'Back to Rafiq', ar: 'العودة إلى رفيق' },
    doneNote: {
      en: 'Your order shows whether the payment went through.',
      ar: 'ستجد في صفحة الطلب ما إذا تم الدفع.',
    },
  },
};

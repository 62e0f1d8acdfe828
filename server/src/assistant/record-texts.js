export default {
  assistant: {
    claim: {
      none: { en: '{{name}} has no claims yet.', ar: 'لا توجد مطالبات باسم {{name}} حتى الآن.' },
      unknown: {
        en: 'I can’t find a claim with that number in your family.',
        ar: 'لم أجد مطالبة بهذا الرقم لك أو لأسرتك.',
      },
      noneRefused: {
        en: 'None of the recent claims of {{name}} was refused or cut. This is where they stand:',
        ar: 'لم يُرفض أو يُخفَّض شيء من مطالبات {{name}} الأخيرة. وهذا وضعها:',
      },
      summary: {
        en: 'Claim {{reference}} for {{name}} ({{provider}}, {{date}}, {{amount}}): {{status}}.',
        ar: 'المطالبة {{reference}} باسم {{name}} ({{provider}}، {{date}}، {{amount}}): {{status}}.',
      },
      granted: {
        cash: { en: 'Approved for you: {{amount}}.', ar: 'المبلغ المعتمد لك {{amount}}.' },
        provider: {
          en: 'Approved for the provider: {{amount}}.',
          ar: 'المبلغ المعتمد لمقدم الخدمة {{amount}}.',
        },
      },
      review: { en: 'It is with us.', ar: 'المطالبة لدينا الآن.' },
      appeal: { en: 'Your appeal is with us.', ar: 'اعتراضك لدينا الآن.' },
      due: { en: 'We will decide by {{date}}.', ar: 'سنصدر القرار في موعد أقصاه {{date}}.' },
      overdue: {
        en: 'We are sorry: the decision was due on {{date}}.',
        ar: 'نعتذر عن التأخير، فقد كان موعد القرار {{date}}.',
      },
      documents: { en: 'We are waiting for you to send:', ar: 'ننتظر منك إرسال:' },
      fixBank: {
        en: 'Save valid bank details so that we can pay you.',
        ar: 'احفظ حسابًا بنكيًا صحيحًا لنتمكن من التحويل إليك.',
      },
      verifyBank: {
        en: 'We will pay once we have verified your bank account.',
        ar: 'سنحوّل المبلغ بعد التحقق من حسابك البنكي.',
      },
      pay: {
        en: 'Next, we pay it into your bank account.',
        ar: 'بقي أن نحوّل المبلغ إلى حسابك البنكي.',
      },
      payProvider: { en: 'We pay the provider directly.', ar: 'ندفع المبلغ لمقدم الخدمة مباشرة.' },
      transfer: { en: 'The transfer is with the bank.', ar: 'الحوالة لدى البنك الآن.' },
      appealBy: { en: 'You can appeal until {{date}}.', ar: 'يمكنك الاعتراض حتى {{date}}.' },
    },
    callback: {
      none: { en: 'You have not asked for a callback yet.', ar: 'لم تطلب اتصالًا بعد.' },
      booked: {
        en: 'Request {{reference}}: we will call on {{day}} between {{from}} and {{to}}, our local time.',
        ar: 'الطلب {{reference}}: سنتصل بك يوم {{day}} بين {{from}} و{{to}} بتوقيتنا المحلي.',
      },
      retry: {
        en: 'Request {{reference}}: we could not reach you, and will try again on {{day}} between {{from}} and {{to}}, our local time.',
        ar: 'الطلب {{reference}}: لم نتمكن من الوصول إليك، وسنحاول يوم {{day}} بين {{from}} و{{to}} بتوقيتنا المحلي.',
      },
      calling: {
        en: 'Request {{reference}}: an agent is calling you now.',
        ar: 'الطلب {{reference}}: يتصل بك أحد موظفينا الآن.',
      },
      missed: {
        en: 'Request {{reference}}: sorry, we missed your time. You are now at the front of the queue.',
        ar: 'الطلب {{reference}}: نعتذر عن فوات الموعد، وطلبك الآن في مقدمة القائمة.',
      },
      called: {
        en: 'Request {{reference}}: we have spoken with you.',
        ar: 'الطلب {{reference}}: تحدثنا معك.',
      },
      resolved: {
        en: 'Request {{reference}} is resolved.',
        ar: 'الطلب {{reference}}: تمت معالجته.',
      },
      unreachable: {
        en: 'Request {{reference}} is closed because we could not reach you. You can book it again.',
        ar: 'أُغلق الطلب {{reference}} لتعذّر الوصول إليك، ويمكنك طلبه من جديد.',
      },
      cancelled: { en: 'Request {{reference}} was cancelled.', ar: 'أُلغي الطلب {{reference}}.' },
    },
  },
};

export default {
  assistant: {
    claim: {
      none: { en: '{{name}} has no claims yet.', ar: 'لا توجد مطالبات باسم {{name}} حتى الآن.' },
      unknown: {
        en: 'I can’t find a claim with that number in your family.',
        ar: 'لم أجد مطالبة بهذا الرقم لك أو لأسرتك.',
      },
      noneForService: {
        en: 'I can’t find a recent claim of {{name}} under that service.',
        ar: 'لم أجد مطالبة حديثة باسم {{name}} مسجلة تحت تلك الخدمة.',
      },
      noneRefused: {
        en: 'None of the recent claims of {{name}} was refused or cut. This is where they stand:',
        ar: 'لم يُرفض أو يُخفَّض شيء من مطالبات {{name}} الأخيرة. وهذا وضعها:',
      },
      summary: { en: 'Claim {{reference}}: {{status}}', ar: 'المطالبة {{reference}}: {{status}}' },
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
    and: { en: ' and ', ar: ' و' },
    whose: { en: 'For {{name}}', ar: 'باسم {{name}}' },
    preApproval: {
      none: {
        en: 'There is no pre-approval request for {{name}}. The hospital or clinic sends it to us, so ask whether they have.',
        ar: 'لا يوجد طلب موافقة مسبقة باسم {{name}}. المستشفى أو العيادة هي من يرسله إلينا، فاسألهم إن كانوا قد أرسلوه.',
      },
      unknown: {
        en: 'I can’t find a pre-approval with that number in your family.',
        ar: 'لم أجد موافقة بهذا الرقم لك أو لأسرتك.',
      },
      noneForService: {
        en: 'I can’t find a recent pre-approval of {{name}} under that service.',
        ar: 'لم أجد موافقة حديثة باسم {{name}} مسجلة تحت تلك الخدمة.',
      },
      noneRefused: {
        en: 'None of the recent requests for {{name}} was refused or cut. This is where they stand:',
        ar: 'لم يُرفض أو يُخفَّض شيء من طلبات {{name}} الأخيرة. وهذا وضعها:',
      },
      summary: {
        en: 'Pre-approval {{reference}} ({{provider}}):',
        ar: 'الموافقة {{reference}} ({{provider}}):',
      },
      pending: {
        en: 'pending. We will answer by {{due}}, our local time.',
        ar: 'قيد المراجعة، وسنرد في موعد أقصاه {{due}} بتوقيتنا المحلي.',
      },
      waiting: {
        en: 'pending until we get the information that we asked for.',
        ar: 'معلّقة حتى تصلنا المعلومات التي طلبناها.',
      },
      overdue: {
        en: 'pending. Sorry, our answer is late; it is at the front of our queue.',
        ar: 'قيد المراجعة. نعتذر عن التأخير، والطلب في مقدمة القائمة.',
      },
      approved: {
        en: 'approved, valid from {{from}} to {{to}}.',
        ar: 'معتمدة، وتسري من {{from}} إلى {{to}}.',
      },
      partly: {
        en: 'partly approved, valid from {{from}} to {{to}}.',
        ar: 'معتمدة جزئيًا، وتسري من {{from}} إلى {{to}}.',
      },
      used: { en: 'approved and fully used.', ar: 'معتمدة واستُخدمت بالكامل.' },
      rejected: { en: 'rejected.', ar: 'مرفوضة.' },
      expired: { en: 'expired on {{to}}.', ar: 'انتهت صلاحيتها في {{to}}.' },
      cancelled: { en: 'cancelled.', ar: 'ملغاة.' },
      granted: {
        en: '{{service}}: {{approvedQty}} of {{requestedQty}} approved.',
        ar: '{{service}}: اعتُمد {{approvedQty}} من {{requestedQty}}.',
      },
      refused: { en: '{{service}}: not approved.', ar: '{{service}}: لم يُعتمد.' },
      usedSoFar: { en: 'Used: {{usedQty}}.', ar: 'المستخدم منها {{usedQty}}.' },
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

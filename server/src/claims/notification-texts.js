export default {
  notifications: {
    claim: {
      provider_submitted: {
        title: { en: 'New claim from a provider', ar: 'مطالبة جديدة من مقدم خدمة' },
        body: {
          en: 'A provider billed us for claim {{reference}}. You need not do anything.',
          ar: 'وصلتنا المطالبة {{reference}} من مقدم الخدمة، ولا يلزمك أي إجراء.',
        },
      },
      in_review: {
        title: { en: 'Claim in review', ar: 'مطالبتك قيد المراجعة' },
        body: {
          en: 'We are reviewing claim {{reference}}.',
          ar: 'نراجع الآن المطالبة {{reference}}.',
        },
      },
      info_needed: {
        title: { en: 'We need something from you', ar: 'نحتاج منك مستندات' },
        body: {
          en: 'Open claim {{reference}} to see what to send.',
          ar: 'افتح المطالبة {{reference}} لتعرف المطلوب.',
        },
      },
      reminded: {
        title: { en: 'Your claim is waiting for you', ar: 'مطالبتك بانتظارك' },
        body: {
          en: 'Send the documents for claim {{reference}} before it closes.',
          ar: 'أرسل مستندات المطالبة {{reference}} قبل إغلاقها.',
        },
      },
      approved: {
        title: { en: 'Claim approved', ar: 'اعتُمدت مطالبتك' },
        body: {
          en: 'Open claim {{reference}} to see what is paid.',
          ar: 'افتح المطالبة {{reference}} لتعرف المبلغ المستحق.',
        },
      },
      partially_approved: {
        title: { en: 'Claim partly approved', ar: 'اعتُمدت مطالبتك جزئيًا' },
        body: {
          en: 'Open claim {{reference}} to see what is paid and why.',
          ar: 'افتح المطالبة {{reference}} لتعرف المستحق وسبب الفرق.',
        },
      },
      rejected: {
        title: { en: 'Claim not approved', ar: 'لم تُعتمد مطالبتك' },
        body: {
          en: 'Open claim {{reference}} to see why, and what you can do.',
          ar: 'افتح المطالبة {{reference}} لتعرف السبب وما يمكنك فعله.',
        },
      },
      reopened: {
        title: { en: 'Claim reopened', ar: 'أُعيد فتح مطالبتك' },
        body: {
          en: 'We are looking at claim {{reference}} again.',
          ar: 'نعيد النظر في المطالبة {{reference}}.',
        },
      },
      appeal_upheld: {
        title: { en: 'Appeal upheld', ar: 'قُبل اعتراضك' },
        body: {
          en: 'Claim {{reference}} has a better decision.',
          ar: 'صدر قرار أفضل في المطالبة {{reference}}.',
        },
      },
      appeal_declined: {
        title: { en: 'Appeal decided', ar: 'صدر قرار في اعتراضك' },
        body: {
          en: 'The decision on claim {{reference}} stands. Open it to see why.',
          ar: 'بقي القرار في المطالبة {{reference}} كما هو. افتحها لتعرف السبب.',
        },
      },
      payment_sent: {
        title: { en: 'Payment on its way', ar: 'حوالتك في الطريق' },
        body: {
          en: 'The transfer for claim {{reference}} is with the bank.',
          ar: 'حوالة المطالبة {{reference}} لدى البنك الآن.',
        },
      },
      payment_delayed: {
        title: { en: 'Payment delayed', ar: 'تأخرت حوالتك' },
        body: {
          en: 'The transfer for claim {{reference}} will go in our next run.',
          ar: 'ستُرسل حوالة المطالبة {{reference}} في الدفعة القادمة.',
        },
      },
      payment_returned: {
        title: { en: 'Transfer returned', ar: 'أُعيدت الحوالة' },
        body: {
          en: 'Open claim {{reference}} to see what happens next.',
          ar: 'افتح المطالبة {{reference}} لتعرف الخطوة التالية.',
        },
      },
      paid: {
        title: { en: 'Claim paid', ar: 'دُفعت مطالبتك' },
        body: {
          en: 'We paid claim {{reference}} to your account.',
          ar: 'حوّلنا مبلغ المطالبة {{reference}} إلى حسابك.',
        },
      },
      provider_paid: {
        title: { en: 'Provider paid', ar: 'دُفع لمقدم الخدمة' },
        body: {
          en: 'We paid the provider for claim {{reference}}.',
          ar: 'دفعنا لمقدم الخدمة مستحقات المطالبة {{reference}}.',
        },
      },
    },
  },
};

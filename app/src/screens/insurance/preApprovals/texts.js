export default {
  writes: {
    preApprovalReply: { en: 'Answer on a pre-approval', ar: 'رد على طلب موافقة' },
  },
  preApprovals: {
    title: { en: 'Pre-approvals', ar: 'الموافقات المسبقة' },
    activeCount: { en: 'Active approvals', ar: 'موافقات حالية' },
    one: { en: 'Pre-approval', ar: 'موافقة مسبقة' },
    hint: {
      en: 'Follow a request and show it at the clinic',
      ar: 'تابع طلبك واعرض الموافقة في العيادة',
    },
    at: { en: 'Pre-approval for {{provider}}', ar: 'طلب موافقة لدى {{provider}}' },
    view: {
      active: { en: 'Active', ar: 'الحالية' },
      past: { en: 'Past', ar: 'السابقة' },
    },
    none: {
      active: { en: 'No active pre-approvals', ar: 'لا توجد موافقات حالية' },
      past: { en: 'No past pre-approvals', ar: 'لا توجد موافقات سابقة' },
    },
    noneHint: {
      en: 'Your provider sends the request. It appears here the moment we have it.',
      ar: 'يرسل مقدم الخدمة الطلب، ويظهر هنا فور وصوله إلينا.',
    },
    showAtDesk: { en: 'Show at the desk', ar: 'اعرضها للاستقبال' },
    letter: { en: 'Approval letter', ar: 'خطاب الموافقة' },
    answerDue: { en: 'Our answer is due', ar: 'موعد ردّنا' },
    suspended: {
      en: 'The policy is suspended, so this cannot be used for now. Request a callback and we will explain.',
      ar: 'الوثيقة موقوفة، فلا يمكن استخدام الموافقة حاليًا. اطلب اتصالًا لنوضح لك.',
    },
    viaProvider: {
      en: 'Your provider sends us these documents.',
      ar: 'يرسل إلينا مقدم الخدمة هذه المستندات.',
    },
    yourAnswer: { en: 'Your answer', ar: 'إجابتك' },
    sendAnswer: { en: 'Send the answer', ar: 'أرسل الإجابة' },
    replySent: { en: 'Answer sent', ar: 'أُرسلت إجابتك' },
    services: { en: 'Services', ar: 'الخدمات' },
    verdict: {
      requested: { en: '{{requested}} requested', ar: 'المطلوب: {{requested}}' },
      approved: {
        en: '{{approved}} of {{requested}} approved',
        ar: 'المعتمد {{approved}} من {{requested}}',
      },
      refused: { en: '0 of {{requested}} approved', ar: 'المعتمد 0 من {{requested}}' },
    },
    usedOf: { en: '{{used}} of {{approved}} used', ar: 'المستخدم {{used}} من {{approved}}' },
    left: { en: '{{left}} left', ar: 'المتبقي {{left}}' },
    lineShare: { en: 'You pay about {{amount}} in all.', ar: 'تدفع إجمالًا نحو {{amount}}.' },
    copay: {
      en: '{{percent}} copay under {{benefit}}, which has {{remaining}} left.',
      ar: 'نسبة التحمّل {{percent}} ضمن «{{benefit}}»، والمتبقي منها {{remaining}}.',
    },
    noCopay: {
      en: 'No copay under {{benefit}}, which has {{remaining}} left.',
      ar: 'بلا نسبة تحمّل ضمن «{{benefit}}»، والمتبقي منها {{remaining}}.',
    },
    noBenefit: {
      en: 'Your share follows your Table of Benefits.',
      ar: 'تُحسب حصتك وفق جدول المنافع.',
    },
    share: { en: 'Your expected share', ar: 'حصتك المتوقعة' },
    shareIfApproved: { en: 'Your share if all is approved', ar: 'حصتك إن اعتُمد الطلب كاملًا' },
    shareOf: {
      en: 'Of {{cost}} for the services still to come. The final bill may differ.',
      ar: 'من أصل {{cost}} للخدمات المتبقية، وقد تختلف الفاتورة النهائية.',
    },
    overLimit: {
      en: '{{amount}} of this is above what is left of your benefit.',
      ar: 'منها {{amount}} تتجاوز المتبقي من حد المنفعة.',
    },
    patient: { en: 'Patient', ar: 'المريض' },
    memberNo: { en: 'Member number', ar: 'رقم العضوية' },
    provider: { en: 'Provider', ar: 'مقدم الخدمة' },
    validFrom: { en: 'Valid from', ar: 'سارية من' },
    validTo: { en: 'Valid until', ar: 'سارية حتى' },
    until: { en: 'Valid until {{date}}', ar: 'سارية حتى {{date}}' },
    claims: { en: 'Claims', ar: 'المطالبات' },
    counted: { en: 'counted as used', ar: 'محتسبة من الموافقة' },
    notCounted: { en: 'counts only if approved', ar: 'تُحتسب إن اعتُمدت' },
    claim: { en: 'Paid for it yourself?', ar: 'دفعت بنفسك؟' },
    claimHint: {
      en: 'File a cash claim on this pre-approval',
      ar: 'قدّم مطالبة نقدية على هذه الموافقة',
    },
    code: { en: 'QR code of {{reference}}', ar: 'رمز الموافقة {{reference}}' },
    deskCopay: { en: 'Copay {{percent}}', ar: 'نسبة التحمّل {{percent}}' },
    notForDesk: {
      en: 'There is a code only while something approved is left to use.',
      ar: 'يظهر الرمز ما دامت في الموافقة خدمة معتمدة لم تُستخدم.',
    },
    check: {
      title: { en: 'Do I need a pre-approval?', ar: 'هل أحتاج إلى موافقة مسبقة؟' },
      hint: { en: 'Look a service up in your benefits', ar: 'ابحث عن الخدمة في منافعك' },
      search: { en: 'A service, like MRI or teeth', ar: 'اسم الخدمة، مثل رنين أو أسنان' },
      yes: { en: 'Yes, you need one', ar: 'نعم، تحتاج إلى موافقة' },
      yesHint: {
        en: 'Ask your provider to send the request before treatment. You can follow it in this app.',
        ar: 'اطلب من مقدم الخدمة إرسال الطلب قبل العلاج، وتابعه من التطبيق.',
      },
      no: { en: 'No pre-approval needed', ar: 'لا تحتاج إلى موافقة' },
      noHint: {
        en: 'Show your insurance card at a provider in your network.',
        ar: 'يكفي أن تعرض بطاقتك لدى مقدم خدمة ضمن شبكتك.',
      },
      copay: { en: 'Your copay', ar: 'نسبة التحمّل' },
      remaining: { en: 'Left this period', ar: 'المتبقي لهذه الفترة' },
      usedUp: {
        en: 'This benefit’s limit is used up, so you would pay in full.',
        ar: 'استُنفد حد هذه المنفعة، فستدفع التكلفة كاملة.',
      },
      needing: { en: 'These need one', ar: 'خدمات تحتاج إلى موافقة' },
      noneNeeding: {
        en: 'None of your benefits needs one',
        ar: 'لا تحتاج أي من منافعك إلى موافقة',
      },
      notFound: { en: 'We did not find that in your benefits', ar: 'لم نجد هذه الخدمة في منافعك' },
      notFoundHint: {
        en: 'It may have another name, or it may not be covered. Ask us before you book.',
        ar: 'ربما لها اسم آخر، وربما لا تشملها الوثيقة. اسألنا قبل أن تحجز.',
      },
      emergency: {
        en: 'In an emergency, get care first. Never wait for an approval.',
        ar: 'في الحالات الطارئة اطلب العلاج فورًا ولا تنتظر الموافقة.',
      },
    },
  },
};

export default {
  claims: {
    title: { en: 'Claims', ar: 'المطالبات' },
    hint: { en: 'File, track and appeal', ar: 'قدّم مطالبة وتابعها' },
    open: { en: 'Open claims', ar: 'مطالبات مفتوحة' },
    none: { en: 'No claims yet', ar: 'لا توجد مطالبات بعد' },
    noneFile: {
      en: 'No claims yet – file a cash claim',
      ar: 'لا توجد مطالبات بعد – قدّم مطالبة نقدية',
    },
    noneHint: {
      en: 'Paid for care yourself? Send us the receipt to get your money back.',
      ar: 'دفعت تكلفة العلاج بنفسك؟ أرسل لنا الإيصال لتستردّها.',
    },
    noneReadOnly: {
      en: 'Claims that providers send us will appear here.',
      ar: 'ستظهر هنا المطالبات التي يرسلها مقدمو الخدمة.',
    },
    noMatchHint: { en: 'Try another word, or choose All.', ar: 'جرّب كلمة أخرى أو اختر «الكل».' },
    search: { en: 'Search by provider or reference', ar: 'ابحث بمقدم الخدمة أو رقم المطالبة' },
    byType: { en: 'Kind of claim', ar: 'نوع المطالبة' },
    byStatus: { en: 'Status', ar: 'الحالة' },
    type: {
      cash: { en: 'Cash', ar: 'نقدية' },
      provider: { en: 'Provider', ar: 'مقدم الخدمة' },
    },
    group: {
      reviewing: { en: 'In progress', ar: 'قيد المعالجة' },
      waiting: { en: 'Needs you', ar: 'بانتظارك' },
      approved: { en: 'Approved', ar: 'معتمدة' },
      paid: { en: 'Paid', ar: 'مدفوعة' },
      rejected: { en: 'Rejected', ar: 'مرفوضة' },
    },
    of: { en: 'of {{amount}}', ar: 'من {{amount}}' },
    due: { en: 'Decision by {{date}}', ar: 'القرار بحلول {{date}}' },
    overdue: { en: 'Overdue', ar: 'متأخرة' },
    underAppeal: { en: 'Under appeal', ar: 'قيد الاعتراض' },
    draftSaved: { en: 'Saved {{when}}', ar: 'حُفظت {{when}}' },
    files: {
      en: {
        one: '1 file',
        other: '{{count}} files',
      },
      ar: {
        zero: 'لا ملفات',
        one: 'ملف واحد',
        two: 'ملفان',
        few: '{{count}} ملفات',
        many: '{{count}} ملفًا',
        other: '{{count}} ملف',
      },
    },
    waitingForYou: {
      en: {
        one: 'A claim is waiting for you',
        other: '{{count}} claims are waiting for you',
      },
      ar: {
        zero: 'لا مطالبات بانتظارك',
        one: 'مطالبة بانتظارك',
        two: 'مطالبتان بانتظارك',
        few: '{{count}} مطالبات بانتظارك',
        many: '{{count}} مطالبة بانتظارك',
        other: '{{count}} مطالبة بانتظارك',
      },
    },
    waitingHint: {
      en: 'Send the documents so that we can decide.',
      ar: 'أرسل المستندات لنتمكن من البتّ.',
    },
  },
  cover: {
    title: { en: 'Remaining cover', ar: 'التغطية المتبقية' },
    hint: { en: 'What is used and left of each benefit', ar: 'المستخدم والمتبقي من كل منفعة' },
    covered: { en: 'Covered so far this period', ar: 'ما غطّيناه في هذه الفترة' },
    details: { en: 'See what is left', ar: 'اعرض المتبقي' },
    period: {
      en: 'Each person has their own limits, from {{from}} to {{to}}.',
      ar: 'لكل فرد حدوده الخاصة، من {{from}} إلى {{to}}.',
    },
    left: { en: '{{amount}} left', ar: 'المتبقي {{amount}}' },
    used: { en: '{{used}} used of {{limit}}', ar: 'استُخدم {{used}} من {{limit}}' },
    pending: { en: '{{amount}} pending', ar: '{{amount}} قيد المراجعة' },
    inReview: { en: 'A claim is pending', ar: 'مطالبة قيد المراجعة' },
    low: { en: 'Nearly used up', ar: 'أوشك الحد على النفاد' },
    usedUp: { en: 'Used up', ar: 'استُنفد الحد' },
    none: { en: 'No benefits to show', ar: 'لا توجد منافع لعرضها' },
    noneHint: {
      en: 'They appear once the insurer adds them to the policy.',
      ar: 'ستظهر هنا بعد أن تضيفها شركة التأمين إلى الوثيقة.',
    },
  },
  writes: {
    claim: { en: 'Cash claim', ar: 'مطالبة نقدية' },
    claimReply: { en: 'Documents for a claim', ar: 'مستندات لمطالبة' },
    claimAppeal: { en: 'Appeal', ar: 'اعتراض' },
  },
};

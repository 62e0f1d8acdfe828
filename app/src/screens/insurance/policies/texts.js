export default {
  policies: {
    title: { en: 'Policies', ar: 'الوثائق' },
    hint: { en: 'Periods, benefits and history', ar: 'الفترات والمنافع والسجل التأميني' },
    one: { en: 'Policy', ar: 'الوثيقة' },
    number: { en: 'Policy {{number}}', ar: 'الوثيقة {{number}}' },
    period: { en: 'Period', ar: 'مدة التغطية' },
    dates: { en: '{{start}} to {{end}}', ar: 'من {{start}} إلى {{end}}' },
    covered: { en: 'Who is covered', ar: 'المشمولون' },
    history: { en: 'Insurance history', ar: 'السجل التأميني' },
    wholeFamily: { en: 'The whole family', ar: 'العائلة كلها' },
    none: { en: 'No policy yet', ar: 'لا توجد وثيقة بعد' },
    noneHint: {
      en: 'A policy appears here once your insurer issues it.',
      ar: 'تظهر الوثيقة هنا عندما تصدرها شركة التأمين.',
    },
    missing: { en: 'This person has no such policy', ar: 'لا توجد هذه الوثيقة لهذا الشخص' },
    suspended: {
      en: 'Nothing can be claimed under this policy while it is suspended.',
      ar: 'لا يمكن تقديم مطالبات على هذه الوثيقة ما دامت موقوفة.',
    },
  },
  benefitTable: {
    title: { en: 'Table of Benefits', ar: 'جدول المنافع' },
    hint: { en: 'Limits, copays and pre-approvals', ar: 'الحدود ونسب التحمّل والموافقات المسبقة' },
    limit: { en: 'Limit', ar: 'الحد الأقصى' },
    copay: { en: 'Your copay', ar: 'نسبة التحمّل' },
    noCopay: { en: 'None', ar: 'لا يوجد' },
    left: { en: '{{amount}} left', ar: 'المتبقي {{amount}}' },
    needsApproval: { en: 'Needs pre-approval', ar: 'تتطلب موافقة مسبقة' },
    about: {
      en: 'Limits are for each person and policy period. The copay is your share of each bill.',
      ar: 'الحدود لكل شخص خلال مدة الوثيقة. نسبة التحمّل هي حصتك من كل فاتورة.',
    },
    ended: {
      en: 'This person has no active policy today, so these benefits are not in force.',
      ar: 'لا توجد لهذا الشخص وثيقة سارية اليوم، فهذه المنافع غير سارية.',
    },
    none: { en: 'No benefits are listed', ar: 'لا توجد منافع مسجّلة' },
    noneHint: {
      en: 'We can tell you by phone what is covered.',
      ar: 'يمكننا أن نوضح لك ما تشمله التغطية عبر الهاتف.',
    },
  },
};

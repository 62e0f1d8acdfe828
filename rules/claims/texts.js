export default {
  errors: {
    serviceInFuture: {
      en: 'The service date cannot be in the future.',
      ar: 'لا يمكن أن يكون تاريخ الخدمة في المستقبل.',
    },
    serviceTooOld: {
      en: 'A claim must be filed within {{days}} days of the service.',
      ar: 'يجب تقديم المطالبة خلال {{days}} يومًا من تاريخ الخدمة.',
    },
    serviceOutsideCover: {
      en: 'The patient had no cover on that date. Check it against the receipt.',
      ar: 'لم تكن للمريض تغطية في ذلك التاريخ. قارنه بالتاريخ في الإيصال.',
    },
    receiptRequired: {
      en: 'Add at least one photo or PDF.',
      ar: 'أضف صورة أو ملف PDF واحدًا على الأقل.',
    },
    receiptType: {
      en: 'File {{position}} is not a photo or a PDF. Remove it and add a JPEG, PNG, HEIC or PDF.',
      ar: 'الملف رقم {{position}} ليس صورة ولا PDF. احذفه وأضف ملفًا بصيغة JPEG أو PNG أو HEIC أو PDF.',
    },
    rateInvalid: {
      en: 'Enter the rate as a decimal above 0, like 3.75.',
      ar: 'أدخل سعر الصرف رقمًا عشريًا أكبر من صفر، مثل 3.75.',
    },
  },
  claimStatus: {
    draft: { en: 'Draft', ar: 'مسودة' },
    submitted: { en: 'Submitted', ar: 'مُقدَّمة' },
    in_review: { en: 'In review', ar: 'قيد المراجعة' },
    info_needed: { en: 'Information needed', ar: 'بانتظار مستندات' },
    approved: { en: 'Approved', ar: 'معتمدة' },
    partially_approved: { en: 'Partly approved', ar: 'معتمدة جزئيًا' },
    rejected: { en: 'Rejected', ar: 'مرفوضة' },
    paid: { en: 'Paid', ar: 'مدفوعة' },
  },
  claimField: {
    reference: { en: 'Reference', ar: 'رقم المطالبة' },
    patient: { en: 'Patient', ar: 'المريض' },
    provider: { en: 'Provider', ar: 'مقدم الخدمة' },
    serviceDate: { en: 'Service date', ar: 'تاريخ الخدمة' },
    benefit: { en: 'Benefit', ar: 'المنفعة' },
    billed: { en: 'Amount on the bill', ar: 'مبلغ الفاتورة' },
    rate: { en: 'Exchange rate', ar: 'سعر الصرف' },
    decided: { en: 'Decided on', ar: 'تاريخ القرار' },
    paidOn: { en: 'Paid on', ar: 'تاريخ الدفع' },
    paymentRef: { en: 'Transfer reference', ar: 'مرجع الحوالة' },
    account: { en: 'To account', ar: 'إلى الحساب' },
  },
  payout: {
    title: { en: 'Explanation of benefits', ar: 'بيان تسوية المطالبة' },
    claimed: { en: 'Claimed', ar: 'المبلغ المطالب به' },
    ineligible: { en: 'Not eligible', ar: 'غير مشمول' },
    copay: { en: 'Your copay', ar: 'نسبة التحمّل' },
    overLimit: { en: 'Over the limit', ar: 'فوق حد المنفعة' },
    payable: {
      cash: { en: 'Payable to you', ar: 'المستحق لك' },
      provider: { en: 'We pay the provider', ar: 'ما ندفعه لمقدم الخدمة' },
    },
    memberShare: { en: 'Your share', ar: 'حصتك' },
    copayWhy: {
      en: 'Under your policy you pay {{percent}}% of the eligible amount.',
      ar: 'تتحمّل بموجب وثيقتك {{percent}}٪ من المبلغ المشمول.',
    },
    copayAction: { en: 'There is nothing to do.', ar: 'لا يلزمك أي إجراء.' },
    regulator: {
      en: 'If you still disagree, you can complain to the {{name}}.',
      ar: 'إن لم تقتنع بالقرار فيمكنك تقديم شكوى إلى {{name}}.',
    },
    appealBy: {
      en: 'If you disagree, you can appeal in the app until {{date}}. A different reviewer decides, and what was granted is paid meanwhile.',
      ar: 'إن لم توافق على القرار فيمكنك الاعتراض من التطبيق حتى {{date}}. يبتّ في الاعتراض مختص آخر، ولا يتأخر دفع ما اعتُمد لك.',
    },
  },
};

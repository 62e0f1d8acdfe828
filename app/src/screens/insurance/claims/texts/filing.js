export default {
  filing: {
    title: { en: 'New cash claim', ar: 'مطالبة نقدية جديدة' },
    visit: { en: 'The visit', ar: 'الزيارة' },
    amount: { en: 'Amount', ar: 'المبلغ' },
    currency: { en: 'Currency', ar: 'العملة' },
    suggestions: { en: 'Suggested providers', ar: 'مقدمو خدمة مقترحون' },
    needsConsent: { en: 'An adult, who must consent first', ar: 'بالغ، وتلزم موافقته أولًا' },
    lapsed: {
      en: '{{name}} has no active policy, so a claim cannot be filed here. We can help by phone.',
      ar: 'لا توجد وثيقة سارية باسم {{name}}، فلا يمكن تقديم المطالبة هنا. يمكننا مساعدتك هاتفيًا.',
    },
    benefitHint: {
      en: '{{amount}} left · copay {{percent}}',
      ar: 'المتبقي {{amount}} · نسبة التحمّل {{percent}}',
    },
    unsure: { en: 'I am not sure', ar: 'لست متأكدًا' },
    unsureHint: { en: 'We will choose it from the receipt.', ar: 'سنحددها من الإيصال.' },
    needsApproval: {
      en: 'This benefit needs a pre-approval',
      ar: 'هذه المنفعة تتطلب موافقة مسبقة',
    },
    needsApprovalHint: {
      en: 'Without one that was valid on the service date, the claim may be refused unless it was an emergency.',
      ar: 'من دون موافقة سارية في تاريخ الخدمة قد تُرفض المطالبة ما لم تكن الحالة طارئة.',
    },
    noApproval: { en: 'None', ar: 'لا توجد' },
    left: { en: '{{amount}} is left of this benefit.', ar: 'المتبقي من هذه المنفعة {{amount}}.' },
    pending: {
      en: 'Claims still in review may take {{amount}} of it.',
      ar: 'وقد تستهلك المطالبات قيد المراجعة {{amount}} منه.',
    },
    estimate: { en: 'Your estimate', ar: 'تقدير المستحق لك' },
    estimateHint: {
      en: 'This is what we pay if the whole bill is eligible.',
      ar: 'هذا ما ندفعه إن كانت الفاتورة مشمولة بالكامل.',
    },
    noRate: {
      en: 'We convert the bill to {{currency}} when we decide. Your copay of {{percent}} comes off, and we pay up to {{amount}}.',
      ar: 'نحوّل الفاتورة إلى {{currency}} عند البتّ فيها، ثم نخصم نسبة التحمّل {{percent}} وندفع حتى {{amount}}.',
    },
    checklist: { en: 'For a decision without delay, include:', ar: 'لتفادي التأخير أرفق ما يلي:' },
    lookAlike: { en: 'You may have filed this already', ar: 'ربما قدّمت هذه المطالبة من قبل' },
    same: {
      file: {
        en: 'Claim {{reference}} has one of these files.',
        ar: 'أحد هذه الملفات مرفق بالمطالبة {{reference}}.',
      },
      details: {
        en: 'Claim {{reference}} has the same patient, date, provider and amount.',
        ar: 'للمطالبة {{reference}} المريض والتاريخ ومقدم الخدمة والمبلغ نفسها.',
      },
    },
    lookAlikeHint: {
      en: 'If this is a different bill, go ahead.',
      ar: 'إن كانت هذه فاتورة أخرى فتابع.',
    },
    openClaim: { en: 'Open {{reference}}', ar: 'افتح {{reference}}' },
    promise: {
      en: {
        one: 'We decide within 1 working day.',
        other: 'We decide within {{count}} working days.',
      },
      ar: {
        zero: 'نصدر القرار خلال {{count}} يوم عمل.',
        one: 'نصدر القرار خلال يوم عمل واحد.',
        two: 'نصدر القرار خلال يومي عمل.',
        few: 'نصدر القرار خلال {{count}} أيام عمل.',
        many: 'نصدر القرار خلال {{count}} يوم عمل.',
        other: 'نصدر القرار خلال {{count}} يوم عمل.',
      },
    },
    mend: { en: 'Check: {{fields}}', ar: 'راجع: {{fields}}' },
    submit: { en: 'Submit claim', ar: 'قدّم المطالبة' },
    sent: { en: 'Claim submitted', ar: 'قُدّمت المطالبة' },
    restored: { en: 'Your draft, as you left it', ar: 'مسودتك كما تركتها' },
    discard: { en: 'Delete it and start again', ar: 'احذفها وابدأ من جديد' },
    discardAsk: { en: 'Delete this draft?', ar: 'هل تريد حذف المسودة؟' },
    discardHint: {
      en: 'What you typed and attached will be removed from this phone.',
      ar: 'سيُحذف من هذا الجوال ما أدخلته وأرفقته.',
    },
  },
  receipts: {
    title: { en: 'Receipts and documents', ar: 'الإيصالات والمستندات' },
    camera: { en: 'Camera', ar: 'الكاميرا' },
    gallery: { en: 'Gallery', ar: 'الصور' },
    pdf: { en: 'PDF', ar: 'ملف PDF' },
    limits: {
      en: '{{added}} of {{limit}} added. Each can be up to {{megabytes}} MB.',
      ar: 'أُضيف {{added}} من {{limit}}. الحد الأقصى للملف {{megabytes}} ميغابايت.',
    },
    file: { en: 'File {{position}}', ar: 'الملف {{position}}' },
    view: { en: 'View file {{position}}', ar: 'اعرض الملف {{position}}' },
    remove: { en: 'Remove file {{position}}', ar: 'احذف الملف {{position}}' },
    tooMany: {
      en: 'No more than {{limit}} files can be sent, so the rest were left out.',
      ar: 'الحد الأقصى {{limit}} ملفات، فلم يُضف ما زاد عليها.',
    },
    tooBig: {
      en: '“{{name}}” is over {{megabytes}} MB and was left out. Take a photo of it instead.',
      ar: 'لم يُضف «{{name}}» لأنه يتجاوز {{megabytes}} ميغابايت. التقط له صورة بدلًا من ذلك.',
    },
    repeated: { en: '“{{name}}” is already attached.', ar: '«{{name}}» مرفق من قبل.' },
    unopened: {
      en: 'That file could not be opened. Try another.',
      ar: 'تعذّر فتح الملف. جرّب ملفًا آخر.',
    },
    noCamera: {
      en: 'The camera is not available. Choose from the gallery instead.',
      ar: 'الكاميرا غير متاحة. اختر من الصور.',
    },
    cameraDenied: {
      en: 'Allow the camera to photograph a receipt, or choose one from the gallery.',
      ar: 'اسمح باستخدام الكاميرا لتصوير الإيصال، أو اختره من الصور.',
    },
    noPreview: { en: 'This file cannot be shown here', ar: 'تعذّر عرض هذا الملف هنا' },
    zoomIn: { en: 'Zoom in', ar: 'تكبير' },
    zoomOut: { en: 'Zoom out', ar: 'تصغير' },
    uploading: { en: 'Uploading', ar: 'جارٍ الرفع' },
    checking: { en: 'Checking your files', ar: 'نفحص ملفاتك' },
  },
};

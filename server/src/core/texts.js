export default {
  errors: {
    notFound: { en: 'We could not find that.', ar: 'لم نعثر على المطلوب.' },
    signInRequired: { en: 'Please sign in again.', ar: 'يرجى تسجيل الدخول من جديد.' },
    roleRequired: {
      en: 'This needs one of these roles: {{roles}}.',
      ar: 'يتطلب هذا الإجراء أحد هذه الأدوار: {{roles}}.',
    },
    consentRequired: {
      en: 'This family member is an adult. You can change their records once they consent.',
      ar: 'هذا التابع بالغ. يمكنك تعديل سجلاته بعد موافقته.',
    },
    unreadable: { en: 'The request could not be read.', ar: 'تعذّرت قراءة الطلب.' },
    wrongContentType: {
      en: 'The request was sent in a format that this route does not take.',
      ar: 'أُرسل الطلب بصيغة لا يقبلها هذا المسار.',
    },
    tooBig: { en: 'The request is too large.', ar: 'حجم الطلب أكبر من المسموح.' },
    fileTooBig: {
      en: 'Each file can be at most {{megabytes}} MB.',
      ar: 'الحد الأقصى لحجم الملف {{megabytes}} ميغابايت.',
    },
    tooManyFiles: {
      en: 'Attach no more than {{limit}} files.',
      ar: 'الحد الأقصى لعدد الملفات {{limit}}.',
    },
    tooManyRequests: {
      en: 'Too many requests. Try again in a minute.',
      ar: 'طلبات كثيرة. حاول بعد دقيقة.',
    },
    keyReused: {
      en: 'This Idempotency-Key was already used for a different request.',
      ar: 'استُخدم مفتاح عدم التكرار هذا لطلب مختلف.',
    },
    idTaken: { en: 'This id belongs to another record.', ar: 'هذا المعرّف يخص سجلًا آخر.' },
    cursorInvalid: {
      en: 'Pass the nextCursor of the page before.',
      ar: 'استخدم قيمة nextCursor من الصفحة السابقة.',
    },
    unavailable: {
      en: 'The service is unavailable for a moment. Try again shortly.',
      ar: 'الخدمة غير متاحة مؤقتًا. حاول بعد قليل.',
    },
    internal: {
      en: 'Something went wrong on our side. Try again.',
      ar: 'حدث خطأ من جهتنا. حاول مرة أخرى.',
    },
  },
};

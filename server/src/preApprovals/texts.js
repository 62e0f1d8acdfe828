const notice = (titleEn, titleAr, en, ar) => ({
  title: { en: titleEn, ar: titleAr },
  body: { en, ar },
});

export default {
  errors: {
    serviceRepeated: {
      en: 'Name each service once, with its whole quantity.',
      ar: 'اذكر كل خدمة مرة واحدة بكميتها كاملة.',
    },
    serviceUnknown: {
      en: 'This service is not in the request, which has: {{services}}.',
      ar: 'هذه الخدمة ليست في الطلب. خدماته هي: {{services}}.',
    },
    servicesUndecided: {
      en: 'Decide every service. Missing: {{services}}.',
      ar: 'يلزم قرار لكل خدمة. المتبقي: {{services}}.',
    },
    servicesUnclear: {
      en: 'Say in preApprovalLines which approved services the claim uses: {{services}}.',
      ar: 'حدّد في preApprovalLines الخدمات المعتمدة التي تستخدمها المطالبة: {{services}}.',
    },
    aboveRequested: {
      en: 'You cannot approve more than the {{limit}} requested.',
      ar: 'لا يمكن اعتماد أكثر من الكمية المطلوبة، وهي {{limit}}.',
    },
    notEnoughLeft: {
      en: 'The pre-approval has {{left}} left of {{service}}.',
      ar: 'المتبقي في الموافقة من «{{service}}» هو {{left}}.',
    },
    validityOrder: {
      en: 'The validity cannot end before it starts.',
      ar: 'لا يمكن أن تنتهي الصلاحية قبل أن تبدأ.',
    },
    validityPast: {
      en: 'The last valid day must be today or later.',
      ar: 'يجب ألا يسبق آخر يوم للصلاحية تاريخ اليوم.',
    },
    validityNotLater: { en: 'Choose a day after {{date}}.', ar: 'اختر يومًا بعد {{date}}.' },
    validityAtPolicyEnd: {
      en: 'It is already valid until the policy ends.',
      ar: 'الموافقة سارية أصلًا حتى نهاية الوثيقة.',
    },
    preApprovalNoCover: {
      en: 'The member has no cover in force on {{date}}.',
      ar: 'لا توجد للعضو تغطية سارية في {{date}}.',
    },
    preApprovalBenefit: {
      en: 'Name the benefit of the member’s table that this service falls under.',
      ar: 'حدّد من جدول منافع العضو المنفعة التي تشمل هذه الخدمة.',
    },
    preApprovalNotValidThen: {
      en: 'Pre-approval {{reference}} was not valid on the day of this service.',
      ar: 'لم تكن الموافقة {{reference}} سارية في تاريخ هذه الخدمة.',
    },
    preApprovalIs: {
      pending: {
        en: 'This request has not been decided yet.',
        ar: 'لم يصدر قرار في هذا الطلب بعد.',
      },
      approved: { en: 'This request is already approved.', ar: 'سبق أن اعتُمد هذا الطلب.' },
      rejected: {
        en: 'This request was refused. Reopen it first.',
        ar: 'رُفض هذا الطلب. أعد فتحه أولًا.',
      },
      expired: { en: 'This pre-approval has ended.', ar: 'انتهت هذه الموافقة.' },
      cancelled: { en: 'This pre-approval was cancelled.', ar: 'أُلغيت هذه الموافقة.' },
    },
    nothingAsked: {
      en: 'We are no longer waiting for an answer on this request.',
      ar: 'لم نعد ننتظر ردًا على هذا الطلب.',
    },
    cannotReopen: {
      en: 'Only a request that ended with nothing granted can be reopened.',
      ar: 'لا يُعاد فتح الطلب إلا إذا انتهى دون اعتماد أي خدمة.',
    },
    noLetter: {
      en: 'There is a letter only while a pre-approval is approved.',
      ar: 'يتوفر الخطاب ما دامت الموافقة معتمدة وسارية.',
    },
  },
  notifications: {
    preApproval: {
      received: notice(
        'Pre-approval request received',
        'وصلنا طلب موافقة مسبقة',
        'We are reviewing {{reference}}. Open it to see when you will have an answer.',
        'نراجع الطلب {{reference}}. افتحه لتعرف موعد الرد.',
      ),
      approved: notice(
        'Pre-approval granted',
        'صدرت الموافقة',
        'Open {{reference}} and show it at the desk.',
        'افتح الموافقة {{reference}} واعرضها في الاستقبال.',
      ),
      partly: notice(
        'Pre-approval partly granted',
        'صدرت موافقة جزئية',
        'Open {{reference}} to see what is approved, and why the rest is not.',
        'افتح الموافقة {{reference}} لتعرف ما اعتُمد وسبب عدم اعتماد الباقي.',
      ),
      rejected: notice(
        'Pre-approval not granted',
        'لم تصدر الموافقة',
        'Open {{reference}} to see why and what you can do.',
        'افتح الطلب {{reference}} لتعرف السبب وما يمكنك فعله.',
      ),
      overdue: notice(
        'Sorry, our answer is late',
        'نعتذر عن تأخر الرد',
        '{{reference}} is now at the front of our queue. Open it to ask for a call.',
        'الطلب {{reference}} الآن في مقدمة القائمة. افتحه إن أردت أن نتصل بك.',
      ),
      askedProvider: notice(
        'We asked your provider for more',
        'طلبنا معلومات من مقدم الخدمة',
        '{{reference}} continues as soon as they answer.',
        'نكمل مراجعة الطلب {{reference}} فور وصول ردهم.',
      ),
      askedMember: notice(
        'We have a question for you',
        'لدينا سؤال لك',
        'Answer it in {{reference}} so that we can decide.',
        'أجب عنه في الطلب {{reference}} لنتمكن من إصدار القرار.',
      ),
      extended: notice(
        'Pre-approval extended',
        'مُدّدت الموافقة',
        'Open {{reference}} to see its new last day.',
        'افتح الموافقة {{reference}} لتعرف تاريخ انتهائها الجديد.',
      ),
      ending: notice(
        'Your pre-approval ends soon',
        'تنتهي موافقتك قريبًا',
        '{{reference}} is not fully used. Book your visit, or ask us for more time.',
        'لم تُستخدم الموافقة {{reference}} كاملة. احجز زيارتك أو اطلب تمديدها.',
      ),
      expired: notice(
        'Pre-approval expired',
        'انتهت صلاحية الموافقة',
        'If you still need {{reference}}, ask us to extend it.',
        'إن كنت ما زلت تحتاج إلى الموافقة {{reference}} فاطلب تمديدها.',
      ),
      cancelled: notice(
        'Pre-approval cancelled',
        'أُلغيت الموافقة المسبقة',
        'Open {{reference}} to see why.',
        'افتح الطلب {{reference}} لتعرف السبب.',
      ),
      reopened: notice(
        'We are reviewing your request again',
        'نراجع طلبك من جديد',
        'Open {{reference}} to see when you will have an answer.',
        'افتح الطلب {{reference}} لتعرف موعد الرد.',
      ),
    },
  },
  preApprovalLetter: {
    title: { en: 'Pre-approval letter', ar: 'خطاب موافقة مسبقة' },
    stage: {
      approved: { en: 'Approved', ar: 'معتمدة' },
      partly: { en: 'Partly approved', ar: 'معتمدة جزئيًا' },
      used: { en: 'Approved and fully used', ar: 'معتمدة واستُخدمت كاملة' },
    },
    validity: {
      en: 'Valid from {{from}} to the end of {{to}}.',
      ar: 'سارية من {{from}} حتى نهاية يوم {{to}}.',
    },
    patient: { en: 'Patient', ar: 'المريض' },
    memberNo: { en: 'Member number', ar: 'رقم العضوية' },
    policyNo: { en: 'Policy number', ar: 'رقم الوثيقة' },
    provider: { en: 'Provider', ar: 'مقدم الخدمة' },
    issued: { en: 'Issued on', ar: 'تاريخ الإصدار' },
    share: { en: 'Patient’s expected share', ar: 'حصة المريض المتوقعة' },
    service: { en: 'Service', ar: 'الخدمة' },
    requested: { en: 'Requested', ar: 'المطلوب' },
    approved: { en: 'Approved', ar: 'المعتمد' },
    used: { en: 'Used', ar: 'المستخدم' },
    copay: { en: 'Copay', ar: 'نسبة التحمّل' },
    notApproved: { en: 'What was not approved, and why', ar: 'ما لم يُعتمد وسببه' },
    terms: {
      en: 'This letter shows the approval as it stood on the day of issue. It applies to this patient and provider, while the policy is in force and within its limits. Quote the reference on the claim.',
      ar: 'يبيّن هذا الخطاب حالة الموافقة في تاريخ إصداره، وهي خاصة بهذا المريض ومقدم الخدمة، ما دامت الوثيقة سارية وفي حدودها. يُرجى ذكر الرقم المرجعي في المطالبة.',
    },
  },
};

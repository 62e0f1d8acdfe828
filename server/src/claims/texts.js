export default {
  errors: {
    bankAccountRequired: {
      en: 'Add your bank details first, so that we can pay you.',
      ar: 'أضف بياناتك البنكية أولًا لنتمكن من الدفع لك.',
    },
    noActivePolicy: {
      en: 'The patient has no active policy. Request a callback and we will help.',
      ar: 'ليس للمريض وثيقة سارية. اطلب اتصالًا لنساعدك.',
    },
    benefitRequired: {
      en: 'Name the benefit. The choices are: {{choices}}.',
      ar: 'حدّد المنفعة. الخيارات: {{choices}}.',
    },
    benefitUnknown: {
      en: 'Choose a benefit that the policy had on the service date: {{choices}}.',
      ar: 'اختر منفعة كانت ضمن الوثيقة في تاريخ الخدمة: {{choices}}.',
    },
    rateRequired: {
      en: 'Give the rate in {{to}} per {{from}}. None is published for the service date.',
      ar: 'أدخل سعر {{from}} بعملة {{to}}، فلا يوجد سعر منشور لتاريخ الخدمة.',
    },
    rateNeedless: {
      en: 'Both sides are in {{currency}}, so there is no rate.',
      ar: 'الطرفان بعملة {{currency}}، فلا حاجة إلى سعر صرف.',
    },
    externalIdTaken: {
      en: 'A claim with this number is already filed.',
      ar: 'سبق تسجيل مطالبة بهذا الرقم.',
    },
    attachmentsClosed: {
      en: 'Documents can be added only while we are asking for them.',
      ar: 'لا يمكن إضافة مستندات إلا عندما نطلبها.',
    },
    claimUndecided: {
      en: 'This claim has not been decided yet.',
      ar: 'لم يصدر قرار في هذه المطالبة بعد.',
    },
    claimChanged: {
      en: 'Someone changed this claim: it is now {{status}}, version {{version}}. Read it again first.',
      ar: 'عُدّلت المطالبة وحالتها الآن {{status}} بالإصدار {{version}}. اطّلع عليها من جديد أولًا.',
    },
    moveNotAllowed: {
      en: 'This claim cannot go from {{from}} to {{to}}. It can go to: {{choices}}.',
      ar: 'لا يمكن نقل المطالبة من {{from}} إلى {{to}}. الحالات المتاحة: {{choices}}.',
    },
    assigneeUnknown: {
      en: 'This names no single staff member with the claims role.',
      ar: 'لا يطابق هذا موظفًا واحدًا له دور المطالبات.',
    },
    appealUsed: {
      en: 'This claim has already been appealed.',
      ar: 'سبق الاعتراض على هذه المطالبة.',
    },
    nothingToAppeal: {
      en: 'Only a refused or short-paid claim can be appealed.',
      ar: 'الاعتراض متاح للمطالبات المرفوضة أو المعتمدة جزئيًا فقط.',
    },
    appealTooLate: {
      en: 'The time to appeal ended on {{date}}.',
      ar: 'انتهت مهلة الاعتراض في {{date}}.',
    },
    noOpenAppeal: {
      en: 'This claim has no decision under appeal.',
      ar: 'لا يوجد قرار معترض عليه في هذه المطالبة.',
    },
    secondReviewer: {
      en: 'You made the first decision, so a colleague must decide the appeal.',
      ar: 'أنت صاحب القرار الأول، فيجب أن يبتّ زميل آخر في الاعتراض.',
    },
    appealNotBetter: {
      en: 'An upheld appeal must pay more than was granted, in the same currency.',
      ar: 'قبول الاعتراض يقتضي دفع أكثر مما اعتُمد وبالعملة نفسها.',
    },
    accountUnverified: {
      en: 'Payment is held until the member’s bank account is verified.',
      ar: 'الدفع معلّق حتى يُوثَّق الحساب البنكي للعضو.',
    },
    nothingOwed: { en: 'Nothing is waiting to be paid.', ar: 'لا توجد مبالغ بانتظار الدفع.' },
    paymentInBatch: {
      en: 'This claim is in a payment batch. Confirm or cancel the batch.',
      ar: 'هذه المطالبة ضمن دفعة تحويلات. أكّد الدفعة أو ألغِها.',
    },
    paymentClosed: {
      en: 'This payment was already returned or cancelled.',
      ar: 'سبق إرجاع هذه الحوالة أو إلغاؤها.',
    },
    alreadyPaid: {
      en: 'This claim is paid. To record a returned transfer, give its reason and no figures.',
      ar: 'هذه المطالبة مدفوعة. لتسجيل حوالة مرتجعة أدخل سببها دون أرقام.',
    },
  },
  sms: {
    claimReminder: {
      en: 'Claim {{reference}} is waiting for your documents. Open Rafiq to send them before it closes.',
      ar: 'المطالبة {{reference}} بانتظار مستنداتك. افتح رفيق وأرسلها قبل إغلاق المطالبة.',
    },
  },
};

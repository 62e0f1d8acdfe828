const BOTH = ['claim', 'preApproval'];

/**
 * Why something was refused, cut or held, and what the member can do about it. `uses` tells
 * staff where it fits; `documents` are those that it asks for.
 */
export const REASONS = {
  not_covered: {
    uses: BOTH,
    text: { en: 'Your policy does not cover this service.', ar: 'وثيقتك لا تغطي هذه الخدمة.' },
    action: {
      en: 'Compare it with your Table of Benefits. If you find it there, tell us which benefit.',
      ar: 'راجع جدول المنافع، وإن وجدت الخدمة فيه فأخبرنا بالمنفعة التي تشملها.',
    },
  },
  items_not_covered: {
    uses: BOTH,
    text: {
      en: 'Some items on the bill are outside this benefit.',
      ar: 'بعض بنود الفاتورة لا تشملها هذه المنفعة.',
    },
    action: {
      en: 'Request a callback and we will go through the bill with you.',
      ar: 'اطلب اتصالًا لنراجع معك بنود الفاتورة.',
    },
  },
  cosmetic: {
    uses: BOTH,
    text: {
      en: 'Cosmetic treatment and products are not covered.',
      ar: 'العلاجات والمستحضرات التجميلية غير مغطاة.',
    },
    action: {
      en: 'If there is a medical need, ask your doctor to state it, and tell us.',
      ar: 'إن كانت هناك حاجة طبية فاطلب من طبيبك توضيحها وأخبرنا.',
    },
  },
  not_necessary: {
    uses: BOTH,
    text: {
      en: 'The reports do not show that this service is medically needed.',
      ar: 'التقارير لا تبيّن الحاجة الطبية لهذه الخدمة.',
    },
    action: {
      en: 'Ask your doctor why it is needed and what was tried first, and tell us.',
      ar: 'اسأل طبيبك عن سبب الحاجة إليها وما جُرّب قبلها، ثم أخبرنا.',
    },
  },
  quantity_reduced: {
    uses: BOTH,
    text: {
      en: 'The reports support fewer sessions or units than were asked for.',
      ar: 'التقارير تدعم عددًا من الجلسات أو الوحدات أقل من المطلوب.',
    },
    action: {
      en: 'Your doctor can ask for more with a progress report.',
      ar: 'يمكن لطبيبك طلب المزيد مع تقرير عن تطور الحالة.',
    },
  },
  above_tariff: {
    uses: ['claim'],
    text: {
      en: 'The price is above the usual rate that your policy pays for this service.',
      ar: 'السعر أعلى من السعر المعتاد الذي تدفعه وثيقتك لهذه الخدمة.',
    },
    action: {
      en: 'Providers in your network charge agreed rates, so there is no difference to pay.',
      ar: 'مقدمو الخدمة في شبكتك ملتزمون بالأسعار المتفق عليها، فلا تدفع لديهم فرقًا.',
    },
  },
  out_of_network: {
    uses: BOTH,
    text: {
      en: 'This provider is outside your network, and it was not an emergency.',
      ar: 'مقدم الخدمة خارج شبكتك، ولم تكن الحالة طارئة.',
    },
    action: {
      en: 'Find a provider in your network under Care. If it was an emergency, tell us.',
      ar: 'ابحث عن مقدم خدمة ضمن شبكتك في قسم الرعاية. وإن كانت الحالة طارئة فأخبرنا.',
    },
  },
  no_pre_approval: {
    uses: ['claim'],
    text: {
      en: 'This service needed a pre-approval, and none was given.',
      ar: 'هذه الخدمة تتطلب موافقة مسبقة ولم تصدر لها موافقة.',
    },
    action: {
      en: 'If you have an approval number, or it was an emergency, tell us.',
      ar: 'إن كان لديك رقم موافقة أو كانت الحالة طارئة فأخبرنا.',
    },
  },
  waiting_period: {
    uses: BOTH,
    text: {
      en: 'This benefit’s waiting period had not ended on that date.',
      ar: 'لم تكن فترة الانتظار لهذه المنفعة قد انتهت في ذلك التاريخ.',
    },
    action: {
      en: 'Request a callback to learn when the benefit starts.',
      ar: 'اطلب اتصالًا لمعرفة موعد بدء المنفعة.',
    },
  },
  limit_used_up: {
    uses: BOTH,
    text: {
      en: 'This benefit’s limit is used up for the policy period.',
      ar: 'استُنفد حد هذه المنفعة لفترة الوثيقة.',
    },
    action: {
      en: 'The limit starts afresh when the policy renews. Remaining cover shows what is left of each benefit.',
      ar: 'يتجدد الحد مع تجديد الوثيقة، وتجد المتبقي من كل منفعة في «التغطية المتبقية».',
    },
  },
  duplicate: {
    uses: BOTH,
    text: { en: 'We already have this in another request.', ar: 'سبق أن وصلنا هذا في طلب آخر.' },
    action: {
      en: 'Follow the earlier one. If these were separate visits, tell us.',
      ar: 'تابع الطلب السابق، وإن كانتا زيارتين مختلفتين فأخبرنا.',
    },
  },
  unreadable: {
    uses: BOTH,
    documents: ['invoice'],
    text: { en: 'We could not read the document.', ar: 'لم نتمكن من قراءة المستند.' },
    action: {
      en: 'Lay it flat in good light, with all four corners in the photo.',
      ar: 'ضعه على سطح مستوٍ في إضاءة جيدة، وأظهر زواياه الأربع في الصورة.',
    },
  },
  details_differ: {
    uses: ['claim'],
    documents: ['invoice'],
    text: {
      en: 'The name, date or amount on the receipt differs from the claim.',
      ar: 'الاسم أو التاريخ أو المبلغ في الإيصال يختلف عمّا في المطالبة.',
    },
    action: {
      en: 'Ask the provider for an invoice with the patient’s name, the date and the total.',
      ar: 'اطلب من مقدم الخدمة فاتورة فيها اسم المريض والتاريخ والإجمالي.',
    },
  },
  documents_missing: {
    uses: BOTH,
    text: {
      en: 'The documents that we asked for did not arrive in time.',
      ar: 'لم تصلنا المستندات المطلوبة في المهلة المحددة.',
    },
    action: {
      en: 'If you have them now, tell us and we can reopen the request.',
      ar: 'إن توفرت لديك الآن فأخبرنا لنعيد فتح الطلب.',
    },
  },
  not_accepted: {
    uses: BOTH,
    text: { en: 'Our reviewer did not accept this.', ar: 'لم يوافق المراجع على هذا الطلب.' },
    action: {
      en: 'Request a callback and we will explain why.',
      ar: 'اطلب اتصالًا لنشرح لك السبب.',
    },
  },
  decision_stands: {
    uses: ['appeal'],
    text: {
      en: 'A second reviewer checked the claim against your policy and reached the same decision.',
      ar: 'راجع مختص آخر المطالبة وفق وثيقتك وتوصّل إلى القرار نفسه.',
    },
    action: {
      en: 'If you still disagree, you can complain to the regulator.',
      ar: 'إن لم تقتنع فيمكنك تقديم شكوى إلى الجهة الرقابية.',
    },
  },
  account_refused: {
    uses: ['payment'],
    text: {
      en: 'Your bank returned the transfer: the account is closed or its details do not match.',
      ar: 'أعاد بنكك الحوالة لأن الحساب مغلق أو بياناته غير مطابقة.',
    },
    action: {
      en: 'Update your bank details. We pay again once they are verified.',
      ar: 'حدّث بياناتك البنكية، وسنعيد التحويل بعد التحقق منها.',
    },
  },
  bank_fault: {
    uses: ['payment'],
    text: {
      en: 'The transfer failed between the banks.',
      ar: 'تعذّر إتمام الحوالة بين البنكين.',
    },
    action: {
      en: 'There is nothing for you to do. We will send it again.',
      ar: 'لا يلزمك أي إجراء، وسنعيد إرسالها.',
    },
  },
};

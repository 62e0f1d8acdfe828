export default {
  fhir: {
    medicalBill: { en: 'Medical bill', ar: 'فاتورة طبية' },
    preAuthUnknown: {
      en: 'The member has no pre-approval with this preAuthRef, so the claim is linked to none.',
      ar: 'ليس للعضو موافقة مسبقة بهذا المرجع، فلم تُربط المطالبة بأي موافقة.',
    },
    paymentDiffers: {
      en: 'The payment is not the benefit amount, so the claim is approved and not yet marked as paid.',
      ar: 'مبلغ الدفعة يختلف عن المبلغ المعتمد، فاعتُمدت المطالبة ولم تُسجَّل مدفوعة.',
    },
  },
  errors: {
    fhirNotJson: {
      en: 'This is not valid JSON. XML, comments and trailing commas are not read.',
      ar: 'هذا ليس JSON صالحًا. لا تُقرأ صيغة XML ولا التعليقات ولا الفواصل الزائدة.',
    },
    fhirNothing: {
      en: 'Send a FHIR R4 Claim or ClaimResponse in JSON, or a Bundle that holds one.',
      ar: 'أرسل مورد Claim أو ClaimResponse من FHIR R4 بصيغة JSON، أو حزمة Bundle تحوي أحدهما.',
    },
    fhirNoMemberNo: {
      en: 'The patient carries no membership number. Give it as an identifier.',
      ar: 'لا يحمل المريض رقم عضوية. أضفه في العنصر identifier.',
    },
    fhirMemberUnknown: {
      en: 'No member has the patient’s identifier as their membership number.',
      ar: 'لا يوجد عضو يطابق رقمُ عضويته معرّفَ المريض.',
    },
    fhirTwoMembers: {
      en: 'The patient’s identifiers match different members. Give the membership number the type MB.',
      ar: 'تطابق معرّفات المريض أكثر من عضو. حدّد النوع MB لرقم العضوية.',
    },
    fhirBirthDate: {
      en: 'The member with this number has another date of birth.',
      ar: 'للعضو صاحب هذا الرقم تاريخ ميلاد آخر.',
    },
    fhirNoIdentifier: {
      en: 'A Claim needs an identifier or an id, so that a repeat can be recognised.',
      ar: 'يلزم للمطالبة identifier أو id حتى يمكن تمييز التكرار.',
    },
    fhirPayee: {
      en: 'This claim is to be paid to the member. Members file those in the app, with their receipts.',
      ar: 'هذه المطالبة تُدفع للعضو، ويقدّمها العضو من التطبيق مع إيصالاته.',
    },
    fhirCurrency: {
      en: 'Every amount must be in the claim’s currency, {{currency}}.',
      ar: 'يجب أن تكون كل المبالغ بعملة المطالبة {{currency}}.',
    },
    fhirNoRequest: {
      en: 'This response does not say which Claim it answers.',
      ar: 'لا يحدّد هذا الرد المطالبة التي يخصها.',
    },
    fhirRequestUnknown: {
      en: '{{name}} does not name one of this member’s requests. Import its Claim first, or name it by its identifier.',
      ar: 'لا يدل {{name}} على طلب واحد من طلبات هذا العضو. استورد المطالبة أولًا، أو أشر إليها بمعرّفها.',
    },
    fhirProcessingError: {
      en: 'This response reports a processing error, which is not a decision.',
      ar: 'يبلّغ هذا الرد عن خطأ في المعالجة، وليس قرارًا.',
    },
    fhirNoBenefit: {
      en: 'No adjudication of the category "benefit" says what is granted.',
      ar: 'لا يوجد بند تسوية من الفئة benefit يبيّن ما اعتُمد.',
    },
    fhirAddedItems: {
      en: 'A pre-approval can grant only the services that were requested, and this response adds others.',
      ar: 'تقتصر الموافقة المسبقة على الخدمات المطلوبة، وهذا الرد يضيف غيرها.',
    },
    fhirItemUnknown: {
      en: 'The request has no item with this sequence number.',
      ar: 'ليس في الطلب بند بهذا الرقم التسلسلي.',
    },
  },
};

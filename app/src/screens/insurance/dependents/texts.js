export default {
  dependents: {
    title: { en: 'Dependents', ar: 'التابعون' },
    hint: { en: 'Your family’s profiles and consent', ar: 'ملفات أفراد عائلتك وموافقاتهم' },
    one: { en: 'Family member', ar: 'فرد من العائلة' },
    none: { en: 'No dependents', ar: 'لا يوجد تابعون' },
    adding: {
      en: 'To add or remove a family member, ask your employer or contact support.',
      ar: 'لإضافة فرد من العائلة أو حذفه، راجع جهة عملك أو تواصل مع الدعم.',
    },
    support: { en: 'Contact support', ar: 'تواصل مع الدعم' },
    missing: { en: 'This person is not in your family', ar: 'هذا الشخص ليس من أفراد عائلتك' },
    conditions: { en: 'Conditions', ar: 'الحالات الصحية' },
    noConditions: { en: 'No active conditions.', ar: 'لا توجد حالات نشطة.' },
    show: { en: 'Switch to {{name}}', ar: 'التبديل إلى {{name}}' },
  },
  consent: {
    title: { en: 'Consent needed', ar: 'الموافقة مطلوبة' },
    why: {
      en: '{{name}} is an adult, so you can see these records but not change them. Once they agree, you can file claims, book care and add readings for them. The urgent doctor needs no consent.',
      ar: '{{name}} من التابعين البالغين، لذا يمكنك الاطلاع على السجلات دون تعديلها. بعد الموافقة يمكنك تقديم المطالبات وحجز المواعيد وإضافة القراءات. أما طبيب الحالات العاجلة فلا يحتاج إلى موافقة.',
    },
    how: {
      en: 'We send a code to their own phone, ending {{ending}}. If they agree, they give it to you.',
      ar: 'نرسل رمزًا إلى جوال التابع المنتهي بـ {{ending}}، وتسليمه لك يعني الموافقة.',
    },
    noPhone: {
      en: 'We have no phone number that is theirs alone. Support can add one, or record a signed consent.',
      ar: 'ليس لدينا رقم جوال خاص بهذا التابع وحده. يمكن للدعم إضافة رقم أو تسجيل موافقة موقّعة.',
    },
    send: { en: 'Send the code', ar: 'أرسل الرمز' },
    enter: { en: 'Enter their code', ar: 'أدخل رمز الموافقة' },
    sent: {
      en: 'We sent it to the phone ending {{ending}}. It lasts 5 minutes.',
      ar: 'أرسلناه إلى الجوال المنتهي بـ {{ending}}، وهو صالح 5 دقائق.',
    },
    confirm: { en: 'Confirm consent', ar: 'تأكيد الموافقة' },
    recorded: { en: 'Consent recorded', ar: 'سُجّلت الموافقة' },
    since: {
      en: 'Consent given on {{date}}. They can withdraw it at any time by contacting support.',
      ar: 'مُنحت الموافقة في {{date}}، ويمكن للتابع سحبها في أي وقت بالتواصل مع الدعم.',
    },
  },
};

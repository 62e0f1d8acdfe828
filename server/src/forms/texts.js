export default {
  errors: {
    formSubmitted: {
      en: 'This form has been submitted and can no longer be changed.',
      ar: 'أُرسل هذا النموذج ولم يعد قابلًا للتعديل.',
    },
    formDuePast: { en: 'Choose today or a later date.', ar: 'اختر تاريخ اليوم أو تاريخًا لاحقًا.' },
    fieldKeyInvalid: {
      en: 'A key is a word of Latin letters and digits, like lastVisit, and not a reserved name.',
      ar: 'المفتاح كلمة من أحرف لاتينية وأرقام، مثل lastVisit، وليس اسمًا محجوزًا.',
    },
    fieldRangeEmpty: {
      en: 'A question’s min is above its max.',
      ar: 'الحد الأدنى لأحد الأسئلة أكبر من حده الأقصى.',
    },
  },
  forms: { yes: { en: 'Yes', ar: 'نعم' }, no: { en: 'No', ar: 'لا' } },
  notifications: {
    form: {
      assigned: {
        title: { en: 'A form to fill in', ar: 'نموذج بانتظارك' },
        body: {
          en: 'You can save it as a draft and finish it later.',
          ar: 'يمكنك حفظه مسودةً وإكماله لاحقًا.',
        },
      },
    },
  },
};

export default {
  errors: {
    required: { en: 'This is required.', ar: 'هذا الحقل مطلوب.' },
    invalid: { en: 'This value is not valid.', ar: 'هذه القيمة غير صالحة.' },
    notAChoice: { en: 'Choose one of: {{choices}}.', ar: 'اختر واحدًا مما يلي: {{choices}}.' },
    unknownField: { en: 'This field is not known.', ar: 'هذا الحقل غير معروف.' },
    tooLong: {
      en: 'Too long. The most characters allowed is {{limit}}.',
      ar: 'النص طويل. الحد الأقصى للأحرف {{limit}}.',
    },
    tooShort: {
      en: 'Too short. The fewest characters allowed is {{limit}}.',
      ar: 'النص قصير. الحد الأدنى للأحرف {{limit}}.',
    },
    notANumber: { en: 'Enter a number.', ar: 'أدخل رقمًا.' },
    notWhole: { en: 'Enter a whole number.', ar: 'أدخل عددًا صحيحًا.' },
    tooSmall: { en: 'Enter {{limit}} or more.', ar: 'أدخل {{limit}} أو أكثر.' },
    tooLarge: { en: 'Enter {{limit}} or less.', ar: 'أدخل {{limit}} أو أقل.' },
    tooFew: { en: 'Add at least {{limit}}.', ar: 'أضف {{limit}} على الأقل.' },
    tooMany: { en: 'Add no more than {{limit}}.', ar: 'لا تضف أكثر من {{limit}}.' },
    dateInvalid: {
      en: 'Enter a real date as year-month-day.',
      ar: 'أدخل تاريخًا صحيحًا بصيغة سنة-شهر-يوم.',
    },
    instantInvalid: {
      en: 'Give the time with its zone, like 2026-03-01T09:30:00+03:00.',
      ar: 'أدخل الوقت مع منطقته الزمنية، مثل 2026-03-01T09:30:00+03:00.',
    },
    phoneInvalid: {
      en: 'Enter a full phone number, with its country code if it is abroad.',
      ar: 'أدخل رقم هاتف كاملًا، مع رمز الدولة إن كان خارج البلاد.',
    },
    currencyUnknown: {
      en: 'Choose a currency by its three-letter code, like SAR.',
      ar: 'اختر العملة برمزها المكوّن من ثلاثة أحرف، مثل SAR.',
    },
    amountInvalid: {
      en: 'Enter the amount in digits, like 250.50.',
      ar: 'أدخل المبلغ بالأرقام، مثل 250.50.',
    },
    amountOtherCurrency: {
      en: 'This amount names a currency other than {{currency}}. Correct the amount or the currency.',
      ar: 'هذا المبلغ مكتوب بعملة غير {{currency}}. صحّح المبلغ أو العملة.',
    },
    amountZero: { en: 'The amount must be above 0.', ar: 'يجب أن يكون المبلغ أكبر من صفر.' },
    amountNegative: { en: 'The amount cannot be negative.', ar: 'لا يمكن أن يكون المبلغ سالبًا.' },
    amountTooLarge: { en: 'This amount is too large.', ar: 'هذا المبلغ أكبر من المسموح.' },
    amountAmbiguous: {
      en: 'This amount can be read two ways. Write {{large}} or {{small}}.',
      ar: 'يمكن قراءة هذا المبلغ بطريقتين. اكتب {{large}} أو {{small}}.',
    },
    amountDecimals: {
      en: {
        one: '{{currency}} has one decimal place.',
        other: '{{currency}} has {{count}} decimal places.',
      },
      ar: {
        zero: 'عملة {{currency}} بلا خانات عشرية.',
        one: 'لعملة {{currency}} خانة عشرية واحدة فقط.',
        two: 'لعملة {{currency}} خانتان عشريتان فقط.',
        few: 'لعملة {{currency}} {{count}} خانات عشرية فقط.',
        many: 'لعملة {{currency}} {{count}} خانة عشرية فقط.',
        other: 'لعملة {{currency}} {{count}} خانة عشرية فقط.',
      },
    },
    codeFormat: {
      en: 'Enter the six digits from the SMS.',
      ar: 'أدخل الأرقام الستة الواردة في الرسالة.',
    },
    ibanCountry: {
      en: 'An IBAN starts with its country’s two letters, like SA.',
      ar: 'يبدأ الآيبان بحرفي الدولة، مثل SA.',
    },
    ibanLength: {
      en: 'An IBAN from {{country}} has {{expected}} characters. This one has {{actual}}.',
      ar: 'طول الآيبان في {{country}} هو {{expected}}، وطول هذا الرقم {{actual}}.',
    },
    ibanFormat: {
      en: 'This IBAN has a letter where a digit belongs, or the reverse.',
      ar: 'في هذا الآيبان حرف في موضع رقم، أو العكس.',
    },
    ibanChecksum: {
      en: 'This IBAN has a typing mistake. Compare it with your bank’s app.',
      ar: 'في هذا الآيبان خطأ في الكتابة. قارنه بما في تطبيق بنكك.',
    },
  },
};

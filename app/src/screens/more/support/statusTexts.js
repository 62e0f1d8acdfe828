export default {
  callbacks: {
    stage: {
      booked: { en: 'Booked', ar: 'محجوز' },
      calling: { en: 'Calling now', ar: 'نتصل الآن' },
      retry: { en: 'Trying again', ar: 'سنعيد المحاولة' },
      missed: { en: 'Running late', ar: 'تأخّرنا' },
      called: { en: 'Called', ar: 'تم الاتصال' },
      resolved: { en: 'Closed', ar: 'مغلق' },
      unreachable: { en: 'Not reached', ar: 'تعذّر الوصول' },
      cancelled: { en: 'Cancelled', ar: 'ملغى' },
    },
    headline: {
      booked: { en: 'We will call you', ar: 'سنتصل بك' },
      calling: { en: 'We are calling now', ar: 'نتصل بك الآن' },
      retry: { en: 'We will try again', ar: 'سنحاول مرة أخرى' },
      missed: { en: 'Sorry, we are late', ar: 'نعتذر عن التأخير' },
      called: { en: 'We have spoken', ar: 'تحدّثنا معك' },
      resolved: { en: 'This request is closed', ar: 'أُغلق هذا الطلب' },
      unreachable: { en: 'We could not reach you', ar: 'تعذّر الوصول إليك' },
      cancelled: { en: 'This call is cancelled', ar: 'هذا الاتصال ملغى' },
    },
    next: {
      booked: {
        en: 'Keep your phone close. If we miss you, we try twice more.',
        ar: 'أبقِ جوالك قريبًا. إن لم ترد فسنحاول مرتين أخريين.',
      },
      calling: {
        en: 'Someone has your request open and is about to dial.',
        ar: 'طلبك الآن أمام أحد موظفينا، وسيرن جوالك بعد لحظات.',
      },
      retry: {
        en: 'We called and got no answer. Keep your phone close.',
        ar: 'اتصلنا ولم نتلقَّ ردًا. أبقِ جوالك قريبًا.',
      },
      lastTry: {
        en: 'We called twice and got no answer. This is our last try.',
        ar: 'اتصلنا مرتين ولم نتلقَّ ردًا، وهذه محاولتنا الأخيرة.',
      },
      missed: {
        en: 'We missed your time. You are now at the front of the queue.',
        ar: 'فاتنا موعدك، وطلبك الآن في مقدمة قائمة الاتصال.',
      },
      called: {
        en: 'We will close the request once what we agreed is done.',
        ar: 'سنغلق الطلب بعد إنجاز ما اتفقنا عليه.',
      },
      resolved: {
        en: 'If anything is still unclear, request another call.',
        ar: 'إن بقي لديك استفسار فاطلب اتصالًا جديدًا.',
      },
      unreachable: {
        en: 'One tap books the earliest call, with the same details.',
        ar: 'بلمسة واحدة نحجز لك أقرب اتصال بالتفاصيل نفسها.',
      },
      cancelled: {
        en: 'Nobody will call about it unless you book again.',
        ar: 'لن نتصل بخصوصه إلا إذا طلبته من جديد.',
      },
    },
    step: {
      booked: { en: 'Call requested', ar: 'طُلب الاتصال' },
      moved: { en: 'Time changed', ar: 'تغيّر الموعد' },
      askedAgain: { en: 'You added details', ar: 'أضفت تفاصيل' },
      taken: { en: 'An agent picked it up', ar: 'استلمه أحد الموظفين' },
      released: { en: 'Back in the queue', ar: 'عاد إلى قائمة الاتصال' },
      noAnswer: { en: 'No answer', ar: 'لم يتم الرد' },
      missed: { en: 'We missed the time', ar: 'فاتنا الموعد' },
      called: { en: 'We reached you', ar: 'تم الاتصال بك' },
      resolved: { en: 'Closed', ar: 'أُغلق الطلب' },
      unreachable: { en: 'Closed without reaching you', ar: 'أُغلق لتعذّر الوصول' },
      cancelled: { en: 'Call cancelled', ar: 'أُلغي الاتصال' },
    },
  },
};

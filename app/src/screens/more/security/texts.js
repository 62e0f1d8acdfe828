export default {
  security: {
    title: { en: 'Security', ar: 'الأمان' },
    hint: { en: 'Biometric unlock and a lost phone', ar: 'الفتح بالبصمة وفقدان الجوال' },
    lock: { en: 'Unlock with face or fingerprint', ar: 'الفتح ببصمة الوجه أو الإصبع' },
    lockHint: {
      en: 'Asked when Rafiq opens, and after a minute away.',
      ar: 'تُطلب عند فتح رفيق، وبعد دقيقة من مغادرته.',
    },
    noSensor: {
      en: 'Set up a face or fingerprint in your phone’s settings first.',
      ar: 'فعّل بصمة الوجه أو الإصبع من إعدادات جوالك أولًا.',
    },
    prompt: { en: 'Unlock Rafiq', ar: 'افتح قفل رفيق' },
    locked: { en: 'Rafiq is locked', ar: 'رفيق مقفل' },
    unlock: { en: 'Unlock', ar: 'فتح القفل' },
    useCode: { en: 'Use an SMS code instead', ar: 'استخدم رمز تحقق بدلًا من ذلك' },
    onPhone: { en: 'On this phone', ar: 'على هذا الجوال' },
    onPhoneHint: {
      en: 'What Rafiq keeps for offline use is encrypted and left out of backups. Signing out wipes it.',
      ar: 'ما يحفظه رفيق للاستخدام دون اتصال مشفّر ولا يدخل في النسخ الاحتياطية، ويُمسح عند تسجيل الخروج.',
    },
    lost: { en: 'Lost a phone?', ar: 'هل فقدت جوالًا؟' },
    signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
    signOutAsk: { en: 'Sign out?', ar: 'تسجيل الخروج؟' },
    signOutHint: {
      en: 'Your cards, drafts and reminders will be removed from this phone.',
      ar: 'ستُحذف بطاقاتك ومسوداتك وتذكيراتك من هذا الجوال.',
    },
    everywhere: { en: 'Sign out everywhere', ar: 'تسجيل الخروج من كل الأجهزة' },
    everywhereAsk: { en: 'Sign out everywhere?', ar: 'تسجيل الخروج من كل الأجهزة؟' },
    everywhereHint: {
      en: 'Every phone, this one too, is signed out and drops its copy of your records when it next connects.',
      ar: 'يُسجَّل خروج كل الأجهزة، ومنها هذا الجوال، ويحذف كل منها نسخته من سجلاتك عند أول اتصال.',
    },
    unsentWarning: {
      en: {
        one: 'One item has not been sent yet, and will be lost.',
        other: '{{count}} items have not been sent yet, and will be lost.',
      },
      ar: {
        zero: 'لا توجد عناصر غير مرسلة.',
        one: 'لديك عنصر واحد لم يُرسل بعد، وستفقده.',
        two: 'لديك عنصران لم يُرسلا بعد، وستفقدهما.',
        few: 'لديك {{count}} عناصر لم تُرسل بعد، وستفقدها.',
        many: 'لديك {{count}} عنصرًا لم يُرسل بعد، وستفقدها.',
        other: 'لديك {{count}} عنصر لم يُرسل بعد، وستفقدها.',
      },
    },
  },
};

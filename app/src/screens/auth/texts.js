export default {
  auth: {
    name: { en: 'Rafiq', ar: 'رفيق' },
    chooseLanguage: { en: 'Choose your language', ar: 'اختر لغتك' },
    welcome: { en: 'Welcome to Rafiq', ar: 'مرحبًا بك في رفيق' },
    welcomeHint: {
      en: 'Your cover, claims and care in one place.',
      ar: 'تغطيتك ومطالباتك ورعايتك في مكان واحد.',
    },
    identifier: { en: 'National ID or membership number', ar: 'رقم الهوية أو رقم العضوية' },
    sendCode: { en: 'Send code', ar: 'أرسل الرمز' },
    codeTitle: { en: 'Enter your code', ar: 'أدخل رمز التحقق' },
    codeHint: {
      en: 'If this number belongs to a principal member, we sent six digits to their registered phone.',
      ar: 'إن كان الرقم لعضو أساسي فقد أرسلنا رمزًا من ستة أرقام إلى جواله المسجّل.',
    },
    signIn: { en: 'Sign in', ar: 'تسجيل الدخول' },
    otherNumber: { en: 'Use another number', ar: 'استخدم رقمًا آخر' },
    expired: {
      en: 'Your sign-in has ended. Anything not sent yet goes out once you sign in again.',
      ar: 'انتهت جلستك. سنرسل ما لم يُرسل بعد فور تسجيل دخولك من جديد.',
    },
    crashed: { en: 'Something went wrong', ar: 'حدث خطأ غير متوقع' },
    crashedHint: {
      en: 'Your drafts and anything not sent yet are safe on this phone.',
      ar: 'مسوداتك وكل ما لم يُرسل بعد محفوظة على هذا الجوال.',
    },
    reopen: { en: 'Open Rafiq again', ar: 'افتح رفيق من جديد' },
  },
};

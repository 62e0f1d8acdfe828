export default {
  errors: {
    codeWrong: {
      en: 'That code is wrong or has expired. Check it, or ask for a new one.',
      ar: 'الرمز غير صحيح أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا جديدًا.',
    },
    tooManyCodes: {
      en: 'Too many codes were requested. Try again in 15 minutes.',
      ar: 'طُلبت رموز كثيرة. حاول بعد 15 دقيقة.',
    },
  },
  sms: {
    signIn: {
      en: 'Your Rafiq code is {{code}}. It lasts 5 minutes. Never share it.',
      ar: 'رمز الدخول إلى رفيق: {{code}}. صالح 5 دقائق. لا تشاركه مع أحد.',
    },
  },
};

export default {
  errors: {
    consentNotNeeded: {
      en: 'No consent is needed: this member is the principal, is under 18 or has already consented.',
      ar: 'لا حاجة إلى موافقة: هذا هو العضو الرئيسي، أو عمره دون 18 عامًا، أو سبق أن وافق.',
    },
    noOwnPhone: {
      en: 'We have no phone number that belongs to this family member alone. Contact support to add one, or to hand in a signed consent.',
      ar: 'ليس لدينا رقم جوال خاص بهذا التابع وحده. تواصل مع الدعم لإضافة رقمه أو لتسليم موافقة موقّعة.',
    },
  },
  sms: {
    consentCode: {
      en: '{{name}} asks to manage your insurance and health records in Rafiq. Give them this code only if you agree: {{code}}. It lasts 5 minutes. To withdraw later, call your insurer.',
      ar: 'وصلنا طلب من {{name}} لإدارة سجلاتك التأمينية والصحية في رفيق. لا تشارك هذا الرمز إلا إذا وافقت: {{code}}. صالح 5 دقائق. لسحب موافقتك لاحقًا اتصل بشركة التأمين.',
    },
  },
  notifications: {
    consent: {
      given: {
        title: { en: 'Consent recorded', ar: 'سُجّلت الموافقة' },
        body: {
          en: 'You can now manage this family member’s records.',
          ar: 'يمكنك الآن إدارة سجلات هذا التابع.',
        },
      },
      withdrawn: {
        title: { en: 'Consent withdrawn', ar: 'سُحبت الموافقة' },
        body: {
          en: 'You can still see this family member’s records, but not change them.',
          ar: 'ما زال بإمكانك الاطلاع على سجلات هذا التابع، دون تعديلها.',
        },
      },
    },
  },
};

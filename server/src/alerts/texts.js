// These reach lock screens, so they say nothing about what was measured.
export default {
  errors: {
    alertNotEscalated: {
      en: 'This alert is not in the care team’s queue.',
      ar: 'هذا التنبيه ليس في قائمة فريق الرعاية.',
    },
    alertHandled: { en: 'This alert is already closed.', ar: 'سبق إغلاق هذا التنبيه.' },
  },
  sms: {
    alertEscalated: {
      en: 'Rafiq has an urgent message for your family. Please open the app now. In an emergency, call {{emergency}}.',
      ar: 'لدى رفيق رسالة عاجلة لأسرتك. يرجى فتح التطبيق الآن. في حالات الطوارئ اتصل على {{emergency}}.',
    },
  },
  notifications: {
    alert: {
      warn: {
        title: { en: 'New alert', ar: 'تنبيه جديد' },
        body: { en: 'Open Rafiq to read it.', ar: 'افتح رفيق للاطلاع عليه.' },
      },
      urgent: {
        title: { en: 'Urgent alert', ar: 'تنبيه عاجل' },
        body: { en: 'Open Rafiq now to see what to do.', ar: 'افتح رفيق الآن لتعرف ما عليك فعله.' },
      },
      escalated: {
        title: { en: 'An urgent alert is waiting', ar: 'تنبيه عاجل بانتظارك' },
        body: {
          en: 'We have told the care team. Open Rafiq now.',
          ar: 'أبلغنا فريق الرعاية. افتح رفيق الآن.',
        },
      },
    },
  },
};

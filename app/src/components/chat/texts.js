export default {
  chat: {
    message: { en: 'Message', ar: 'الرسالة' },
    send: { en: 'Send', ar: 'إرسال' },
    earlier: { en: 'Show earlier messages', ar: 'عرض الرسائل السابقة' },
    sending: { en: 'Sending', ar: 'جارٍ الإرسال' },
    waiting: { en: 'The companion is answering', ar: 'رفيق يكتب الرد' },
    emergency: { en: 'Do not wait for a reply', ar: 'لا تنتظر الرد' },
    emergencyHint: {
      en: 'If this is an emergency, call {{number}} now.',
      ar: 'إن كانت الحالة طارئة فاتصل بالرقم {{number}} الآن.',
    },
  },
  writes: { message: { en: 'Chat message', ar: 'رسالة محادثة' } },
};

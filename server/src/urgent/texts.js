export default {
  notifications: {
    urgent: {
      connected: {
        title: { en: 'It is your turn', ar: 'حان دورك' },
        body: { en: 'Open Rafiq to join the call.', ar: 'افتح رفيق للانضمام إلى المكالمة.' },
      },
      failed: {
        title: { en: 'We could not connect your call', ar: 'تعذّر توصيل مكالمتك' },
        body: {
          en: 'Try again, or ask us to call you back.',
          ar: 'حاول مجددًا، أو اطلب أن نتصل بك.',
        },
      },
    },
  },
};

export default {
  notifications: {
    urgent: {
      connected: {
        title: { en: 'It is your turn', ar: 'حان دورك' },
        body: { en: 'Your call is ready to join.', ar: 'يمكنك الانضمام إلى المكالمة الآن.' },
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

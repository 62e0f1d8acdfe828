export default {
  notifications: {
    appointment: {
      soon: {
        title: { en: 'Your appointment is soon', ar: 'اقترب موعدك' },
        body: {
          en: '{{reference}} starts within the hour.',
          ar: 'يبدأ الموعد {{reference}} خلال ساعة.',
        },
      },
      open: {
        title: { en: 'Your video call is open', ar: 'مكالمة الفيديو متاحة الآن' },
        body: {
          en: 'You can join {{reference}} now.',
          ar: 'يمكنك الانضمام إلى الموعد {{reference}}.',
        },
      },
      cancelled: {
        title: { en: 'Appointment cancelled', ar: 'أُلغي موعدك' },
        body: {
          en: 'The provider cancelled {{reference}}. You can book another time.',
          ar: 'ألغى مقدم الخدمة الموعد {{reference}}. يمكنك حجز وقت آخر.',
        },
      },
    },
  },
};

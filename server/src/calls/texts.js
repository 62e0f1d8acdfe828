export default {
  callPage: {
    title: { en: 'Video call', ar: 'مكالمة فيديو' },
    audio: { en: 'Mute', ar: 'كتم الصوت' },
    video: { en: 'Camera off', ar: 'إيقاف الكاميرا' },
    hangUp: { en: 'Hang up', ar: 'إنهاء' },
    states: {
      connecting: { en: 'Connecting…', ar: 'جارٍ الاتصال…' },
      waiting: { en: 'Waiting for the other side to join…', ar: 'بانتظار انضمام الطرف الآخر…' },
      connected: { en: 'Connected', ar: 'متصل' },
      left: { en: 'The other side has left the call.', ar: 'غادر الطرف الآخر المكالمة.' },
      hungUp: { en: 'You have left the call.', ar: 'غادرت المكالمة.' },
      ended: { en: 'The call has ended.', ar: 'انتهت المكالمة.' },
      refused: {
        en: 'This call link is not valid or has expired.',
        ar: 'رابط المكالمة غير صالح أو انتهت صلاحيته.',
      },
      failed: { en: 'The call could not be connected.', ar: 'تعذّر إجراء المكالمة.' },
      noDevices: {
        en: 'The call needs your microphone. Allow it and try again.',
        ar: 'تحتاج المكالمة إلى الميكروفون. اسمح باستخدامه ثم حاول مجددًا.',
      },
    },
  },
};

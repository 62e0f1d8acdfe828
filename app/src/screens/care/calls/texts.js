export default {
  call: {
    title: { en: 'Video call', ar: 'مكالمة فيديو' },
    connecting: { en: 'Connecting…', ar: 'جارٍ الاتصال…' },
    failed: { en: 'The call could not be connected', ar: 'تعذّر إجراء المكالمة' },
    microphoneDenied: {
      en: 'The doctor cannot hear you while the microphone is off for Rafiq.',
      ar: 'لن يسمعك الطبيب ما دام الميكروفون غير مفعّل لرفيق.',
    },
    cameraDenied: {
      en: 'The camera is off for Rafiq, so the doctor can only hear you.',
      ar: 'الكاميرا غير مفعّلة لرفيق، لذا سيسمعك الطبيب دون أن يراك.',
    },
  },
  urgent: {
    title: { en: 'Urgent doctor', ar: 'طبيب الحالات العاجلة' },
    ask: { en: 'Need a doctor now?', ar: 'تحتاج إلى طبيب الآن؟' },
    hint: {
      en: 'Talk by video to the next free doctor, with no appointment.',
      ar: 'تحدّث بالفيديو مع أول طبيب متاح، دون موعد.',
    },
    forWhom: { en: 'The call is for this person', ar: 'المكالمة لهذا الشخص' },
    reason: { en: 'What is wrong?', ar: 'ما سبب الاتصال؟' },
    alertReason: {
      en: 'I got an urgent alert about a reading.',
      ar: 'وصلني تنبيه عاجل بشأن إحدى القراءات.',
    },
    start: { en: 'Call a doctor', ar: 'اتصل بطبيب' },
    emergencyHint: {
      en: 'With chest pain, trouble breathing, sudden weakness or heavy bleeding, do not wait: call emergency services.',
      ar: 'عند ألم الصدر أو صعوبة التنفس أو الضعف المفاجئ أو النزيف الشديد لا تنتظر: اتصل بالإسعاف.',
    },
    next: { en: 'You are next', ar: 'أنت التالي' },
    place: { en: 'You are number {{place}} in the queue', ar: 'ترتيبك في الانتظار {{place}}' },
    waiting: {
      en: 'Keep this screen open and the call will start by itself. If no doctor is free in {{minutes}} minutes, we will offer a callback.',
      ar: 'أبقِ هذه الشاشة مفتوحة وستبدأ المكالمة تلقائيًا. إن لم يتوفر طبيب خلال {{minutes}} دقيقة فسنعرض عليك طلب اتصال.',
    },
    leave: { en: 'Leave the queue', ar: 'مغادرة الانتظار' },
    leaveAsk: { en: 'Leave the queue?', ar: 'هل تريد مغادرة الانتظار؟' },
    leaveHint: { en: 'You will lose your place.', ar: 'ستفقد دورك.' },
    stay: { en: 'Keep waiting', ar: 'متابعة الانتظار' },
    ready: { en: 'A doctor is ready for you', ar: 'الطبيب بانتظارك' },
    join: { en: 'Join the call', ar: 'انضم إلى المكالمة' },
    end: { en: 'End the call', ar: 'إنهاء المكالمة' },
    failed: { en: 'No doctor was free in time', ar: 'لم يتوفر طبيب في الوقت المحدد' },
    failedHint: {
      en: 'Queue again, or have the care team call you as a top priority.',
      ar: 'عد إلى الانتظار، أو اطلب أن يتصل بك فريق الرعاية بأولوية قصوى.',
    },
  },
};

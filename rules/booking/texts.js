export default {
  errors: {
    slotTaken: {
      en: 'This time is no longer free. Choose another.',
      ar: 'لم يعد هذا الموعد متاحًا. اختر وقتًا آخر.',
    },
    slotMismatch: {
      en: 'This time is for another kind of visit or service. Choose it again.',
      ar: 'هذا الوقت مخصص لنوع زيارة أو خدمة أخرى. أعد اختياره.',
    },
    slotInPast: { en: 'Give a time that is still to come.', ar: 'أدخل وقتًا لم يمضِ بعد.' },
    slotBooked: {
      en: 'This slot is booked. Cancel its appointment instead.',
      ar: 'هذا الوقت محجوز. ألغِ الموعد المرتبط به بدلًا من ذلك.',
    },
    bookingClash: {
      en: 'This member already has an appointment at that time.',
      ar: 'لدى هذا العضو موعد آخر في الوقت نفسه.',
    },
    bookingNotCovered: {
      en: 'This member has no active policy on that date. Ask support for a callback.',
      ar: 'لا توجد وثيقة سارية لهذا العضو في ذلك التاريخ. اطلب اتصالًا من الدعم.',
    },
    appointmentClosed: {
      en: 'This appointment is already over or cancelled.',
      ar: 'هذا الموعد انتهى أو أُلغي.',
    },
    appointmentNotStarted: {
      en: 'This appointment has not started yet.',
      ar: 'لم يبدأ هذا الموعد بعد.',
    },
    cancelTooLate: {
      en: 'Appointments can be cancelled up to 2 hours before. Please call the provider.',
      ar: 'يمكن إلغاء الموعد حتى ساعتين قبل بدايته. يرجى الاتصال بمقدم الخدمة.',
    },
    notVirtual: { en: 'This is not a video appointment.', ar: 'هذا ليس موعدًا بالفيديو.' },
    joinTooEarly: {
      en: 'The call opens 10 minutes before the appointment.',
      ar: 'تُفتح المكالمة قبل الموعد بعشر دقائق.',
    },
    joinTooLate: {
      en: 'The time of this call has passed. Book a new appointment.',
      ar: 'انقضى وقت هذه المكالمة. احجز موعدًا جديدًا.',
    },
    urgentNotConnected: {
      en: 'No doctor is on this call at the moment.',
      ar: 'لا يوجد طبيب في هذه المكالمة حاليًا.',
    },
    queueEmpty: { en: 'Nobody is waiting.', ar: 'لا أحد في الانتظار.' },
  },
};

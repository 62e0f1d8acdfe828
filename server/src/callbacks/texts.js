export default {
  errors: {
    callbackPast: {
      en: 'That time has passed. Choose a later one.',
      ar: 'مضى هذا الوقت. اختر وقتًا لاحقًا.',
    },
    callbackClosedDay: {
      en: 'We are closed on that day. Choose a working day.',
      ar: 'لا نعمل في هذا اليوم. اختر يوم عمل.',
    },
    callbackOutsideHours: {
      en: 'We call between {{opens}} and {{closes}}, {{timeZone}} time.',
      ar: 'نتصل بين {{opens}} و{{closes}} بتوقيت {{timeZone}}.',
    },
    callbackTooFar: {
      en: 'Calls can be booked up to {{date}}.',
      ar: 'يمكن حجز الاتصال حتى {{date}}.',
    },
    callbackWindowFull: {
      en: 'That time has just filled up. Choose another.',
      ar: 'اكتمل الحجز في هذا الوقت. اختر وقتًا آخر.',
    },
    callbackNotOpen: { en: 'This request is no longer open.', ar: 'لم يعد هذا الطلب مفتوحًا.' },
    callbackHeld: { en: 'Another agent has this request.', ar: 'هذا الطلب لدى موظف آخر.' },
    callbackReached: {
      en: 'The member was reached, so this request cannot close as unreachable.',
      ar: 'تم التحدث مع العضو، فلا يُغلق الطلب بسبب تعذّر الوصول إليه.',
    },
    periodBackwards: { en: 'The period ends before it starts.', ar: 'نهاية الفترة تسبق بدايتها.' },
    callbackQueueEmpty: { en: 'No call is due now.', ar: 'لا توجد اتصالات مستحقة الآن.' },
  },
  notifications: {
    callback: {
      reminder: {
        title: { en: 'We will call you soon', ar: 'سنتصل بك قريبًا' },
        body: {
          en: 'Keep your phone close for request {{reference}}, or move it if the time no longer suits.',
          ar: 'أبقِ هاتفك قريبًا للطلب {{reference}}، أو غيّر الموعد إن لم يعد يناسبك.',
        },
      },
      rescheduled: {
        title: { en: 'Your call has a new time', ar: 'تغيّر موعد اتصالك' },
        body: {
          en: 'The time that you chose offline was gone, so request {{reference}} has the next free one.',
          ar: 'لم يعد الوقت الذي اخترته دون اتصال متاحًا، فحجزنا للطلب {{reference}} أقرب وقت بعده.',
        },
      },
      noAnswer: {
        title: { en: 'We tried to call you', ar: 'حاولنا الاتصال بك' },
        body: {
          en: 'We will try again. Open request {{reference}} to see when, or to choose a time.',
          ar: 'سنحاول مرة أخرى. افتح الطلب {{reference}} لمعرفة الموعد أو تغييره.',
        },
      },
      missed: {
        title: { en: 'Sorry, we are late', ar: 'نعتذر عن التأخير' },
        body: {
          en: 'We missed the time for request {{reference}}. It is now at the front of the queue.',
          ar: 'فاتنا موعد الطلب {{reference}}، وهو الآن في مقدمة قائمة الاتصال.',
        },
      },
      unreachable: {
        title: { en: 'We could not reach you', ar: 'تعذّر الوصول إليك' },
        body: {
          en: 'Request {{reference}} is closed. You can book it again with one tap.',
          ar: 'أُغلق الطلب {{reference}}. يمكنك طلب الاتصال من جديد بلمسة واحدة.',
        },
      },
      cancelled: {
        title: { en: 'Your call was cancelled', ar: 'أُلغي طلب الاتصال' },
        body: {
          en: 'We cancelled request {{reference}}. If you still need us, book it again.',
          ar: 'ألغينا الطلب {{reference}}. إن كنت ما زلت تحتاج إلينا فاطلبه من جديد.',
        },
      },
    },
  },
};

const body = {
  en: 'Open the care journey to see it.',
  ar: 'افتح رحلة الرعاية للاطلاع على التفاصيل.',
};

export default {
  errors: {
    conditionNotTheirs: {
      en: 'This member has no condition with that id.',
      ar: 'ليس لدى هذا العضو حالة صحية بهذا المعرّف.',
    },
    programIncomplete: {
      en: 'Name a condition or a template, or give both a name and steps.',
      ar: 'حدّد حالة صحية أو قالبًا، أو أدخل اسم البرنامج وخطواته.',
    },
    alreadyEnrolled: {
      en: 'The member is already in this program. End it first, or add steps to it.',
      ar: 'العضو مسجّل في هذا البرنامج. أنهِه أولًا أو أضف إليه خطوات.',
    },
    programEnded: { en: 'This program has ended.', ar: 'انتهى هذا البرنامج.' },
    linkUnsafe: {
      en: 'A link must start with https:// or rafiq://.',
      ar: 'يجب أن يبدأ الرابط بـ https:// أو rafiq://.',
    },
  },
  notifications: {
    journey: {
      program: {
        title: { en: 'Your care team added a program', ar: 'أضاف فريق الرعاية برنامجًا لك' },
        body,
      },
      step: { title: { en: 'Your care team added a task', ar: 'أضاف فريق الرعاية مهمة لك' }, body },
      intervention: {
        title: { en: 'Guidance from your care team', ar: 'إرشاد من فريق الرعاية' },
        body,
      },
    },
  },
};

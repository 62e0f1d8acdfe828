export default {
  preApprovals: {
    stage: {
      pending: { en: 'Pending', ar: 'قيد المراجعة' },
      waiting: { en: 'Waiting for information', ar: 'بانتظار معلومات' },
      overdue: { en: 'Overdue', ar: 'تأخّر الرد' },
      approved: { en: 'Approved', ar: 'معتمدة' },
      partly: { en: 'Partly approved', ar: 'معتمدة جزئيًا' },
      used: { en: 'Fully used', ar: 'استُخدمت كاملة' },
      rejected: { en: 'Rejected', ar: 'مرفوضة' },
      expired: { en: 'Expired', ar: 'منتهية' },
      cancelled: { en: 'Cancelled', ar: 'ملغاة' },
    },
    daysLeft: {
      en: { one: 'Last day today', other: '{{count}} days left' },
      ar: {
        zero: 'انتهت المدة',
        one: 'اليوم آخر يوم',
        two: 'بقي يومان',
        few: 'بقيت {{count}} أيام',
        many: 'بقي {{count}} يومًا',
        other: 'بقي {{count}} يوم',
      },
    },
    line: {
      pending: { en: 'Answer by {{time}}', ar: 'الرد قبل {{time}}' },
      overdue: { en: 'Was due at {{time}}', ar: 'كان موعده {{time}}' },
      waiting: { en: 'We asked a question', ar: 'طلبنا توضيحًا' },
      starts: { en: 'Starts on {{date}}', ar: 'تبدأ في {{date}}' },
      used: { en: 'Used up on {{date}}', ar: 'اكتمل استخدامها في {{date}}' },
      rejected: { en: 'Decided on {{date}}', ar: 'صدر القرار في {{date}}' },
      expired: { en: 'Ended on {{date}}', ar: 'انتهت في {{date}}' },
      cancelled: { en: 'Cancelled on {{date}}', ar: 'أُلغيت في {{date}}' },
    },
    next: {
      pending: {
        en: 'It is our turn, and there is nothing for you to do. The answer will appear here.',
        ar: 'الطلب لدينا الآن ولا يلزمك أي إجراء. سيظهر الرد هنا فور صدوره.',
      },
      waiting: {
        en: 'It is your provider’s turn. Reminding their insurance desk can speed things up.',
        ar: 'ننتظر رد مقدم الخدمة، وقد يفيدك تذكير مكتب التأمين لديهم.',
      },
      yourTurn: {
        en: 'It is your turn. We carry on as soon as you answer below.',
        ar: 'ننتظر إجابتك أدناه، ونكمل المراجعة فور وصولها.',
      },
      overdue: {
        en: 'Sorry, we are late. Your request has been escalated to the front of our queue.',
        ar: 'نعتذر عن التأخير. صعّدنا طلبك إلى مقدمة قائمة المراجعة.',
      },
      approved: {
        en: 'Show the code at your provider’s desk. It works without a connection.',
        ar: 'اعرض الرمز في استقبال مقدم الخدمة، فهو يعمل دون اتصال.',
      },
      partly: {
        en: 'Show the code at the desk for what is approved. The reasons for the rest are below.',
        ar: 'اعرض الرمز في الاستقبال للخدمات المعتمدة، وتجد أدناه سبب عدم اعتماد الباقي.',
      },
      used: {
        en: 'If you need more, your provider can send a new request.',
        ar: 'إن احتجت إلى المزيد فيمكن لمقدم الخدمة إرسال طلب جديد.',
      },
      rejected: {
        en: 'Each service below says why, and what you can do.',
        ar: 'تجد تحت كل خدمة سبب الرفض وما يمكنك فعله.',
      },
      expired: {
        en: 'If you still need it, we may be able to extend it.',
        ar: 'إن كنت ما زلت تحتاج إليها فقد نتمكن من تمديدها.',
      },
    },
    step: {
      received: { en: 'Request received', ar: 'وصل الطلب' },
      askedProvider: { en: 'We asked your provider', ar: 'سألنا مقدم الخدمة' },
      askedMember: { en: 'We asked you', ar: 'سؤال لك' },
      answered: { en: 'Information received', ar: 'وصلت المعلومات' },
      overdue: { en: 'Deadline passed, so we escalated it', ar: 'فات الموعد فصعّدنا الطلب' },
      approved: { en: 'Approved in full', ar: 'اعتُمد الطلب كاملًا' },
      partly: { en: 'Approved in part', ar: 'اعتُمد جزء من الطلب' },
      rejected: { en: 'Not approved', ar: 'لم يُعتمد الطلب' },
      reopened: { en: 'Under review again', ar: 'أُعيد الطلب للمراجعة' },
      extended: { en: 'Extended', ar: 'مُدّدت الموافقة' },
      used: { en: 'Used by claim {{claim}}', ar: 'استُخدمت في المطالبة {{claim}}' },
      released: {
        en: 'Given back from claim {{claim}}',
        ar: 'أُعيد ما استخدمته المطالبة {{claim}}',
      },
      expired: { en: 'Validity ended', ar: 'انتهت الصلاحية' },
      cancelled: { en: 'Request cancelled', ar: 'أُلغي الطلب' },
    },
  },
};

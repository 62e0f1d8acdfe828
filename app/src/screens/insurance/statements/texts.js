export default {
  statements: {
    title: { en: 'Statements', ar: 'كشوف الحساب' },
    hint: { en: 'Claims and transfers, month by month', ar: 'المطالبات والحوالات شهرًا بشهر' },
    claims: {
      en: { one: '{{count}} claim', other: '{{count}} claims' },
      ar: {
        zero: 'لا مطالبات',
        one: 'مطالبة واحدة',
        two: 'مطالبتان',
        few: '{{count}} مطالبات',
        many: '{{count}} مطالبة',
        other: '{{count}} مطالبة',
      },
    },
    transfersOnly: { en: 'Transfers only', ar: 'حوالات فقط' },
    paid: { en: '{{amount}} paid to you', ar: 'حُوِّل إليك {{amount}}' },
    returned: { en: '{{amount}} returned by the bank', ar: 'أعاد البنك {{amount}}' },
    none: { en: 'No statements yet', ar: 'لا توجد كشوف بعد' },
    noneHint: {
      en: 'Each month with a claim or a transfer gets one, for the whole family.',
      ar: 'يصدر كشف للعائلة كلها عن كل شهر فيه مطالبة أو حوالة.',
    },
  },
};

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
    paid: { en: 'Paid to you', ar: 'حُوِّل إليك' },
    returned: { en: 'Returned by the bank', ar: 'أعاده البنك' },
    none: { en: 'No statements yet', ar: 'لا توجد كشوف بعد' },
    noneHint: {
      en: 'Each month with a claim or a transfer gets one, for the whole family.',
      ar: 'يصدر كشف للعائلة كلها عن كل شهر فيه مطالبة أو حوالة.',
    },
  },
};

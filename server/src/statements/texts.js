export default {
  statement: {
    title: { en: 'Account statement', ar: 'كشف الحساب' },
    holder: { en: 'Principal member', ar: 'العضو الرئيسي' },
    memberNo: { en: 'Membership number', ar: 'رقم العضوية' },
    paidToYou: { en: 'Transferred to you this month', ar: 'ما حُوِّل إليك هذا الشهر' },
    claims: { en: 'Claims received this month', ar: 'المطالبات المستلمة هذا الشهر' },
    claim: { en: 'Claim', ar: 'المطالبة' },
    care: { en: 'Patient and provider', ar: 'المريض ومقدم الخدمة' },
    status: { en: 'Status', ar: 'الحالة' },
    type: {
      cash: { en: 'Cash claim', ar: 'مطالبة نقدية' },
      provider: { en: 'Provider claim', ar: 'من مقدم الخدمة' },
    },
    claimed: { en: 'Claimed', ar: 'المطالب به' },
    covered: { en: 'Covered', ar: 'المعتمد' },
    total: { en: 'Total', ar: 'الإجمالي' },
    asOf: {
      en: 'Statuses and covered amounts are as of {{date}}. A provider claim is paid to the provider, not to you.',
      ar: 'الحالات والمبالغ المعتمدة كما هي في {{date}}. مطالبات مقدمي الخدمة تُدفع إليهم مباشرة.',
    },
    transfers: { en: 'Transfers to your account', ar: 'الحوالات إلى حسابك' },
    date: { en: 'Date', ar: 'التاريخ' },
    transfer: { en: 'Transfer reference', ar: 'مرجع الحوالة' },
    amount: { en: 'Amount', ar: 'المبلغ' },
    returned: { en: 'Returned by the bank', ar: 'أعادها البنك' },
  },
};

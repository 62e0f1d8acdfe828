/** The documents that a claim or a pre-approval can call for. */
export const DOCUMENTS = {
  invoice: { en: 'Itemised invoice', ar: 'فاتورة مفصّلة' },
  payment_proof: { en: 'Proof of payment', ar: 'إيصال الدفع' },
  prescription: { en: 'Doctor’s prescription', ar: 'الوصفة الطبية' },
  medical_report: { en: 'Medical report with the diagnosis', ar: 'تقرير طبي يوضح التشخيص' },
  referral: { en: 'Doctor’s referral', ar: 'إحالة الطبيب' },
  test_results: { en: 'Test or scan results', ar: 'نتائج التحاليل أو الأشعة' },
  dental_report: {
    en: 'Dentist’s report with tooth numbers',
    ar: 'تقرير طبيب الأسنان بأرقام الأسنان',
  },
  eye_test: { en: 'Eye test prescription', ar: 'وصفة فحص النظر' },
  discharge_summary: { en: 'Discharge summary', ar: 'تقرير الخروج من المستشفى' },
  treatment_plan: { en: 'Treatment plan', ar: 'الخطة العلاجية' },
};

export const DOCUMENT_CODES = Object.keys(DOCUMENTS);

export const describeDocument = code => ({
  code,
  name: DOCUMENTS[code].en,
  nameAr: DOCUMENTS[code].ar,
});

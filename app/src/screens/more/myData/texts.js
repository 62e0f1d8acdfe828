export default {
  myData: {
    title: { en: 'Download my data', ar: 'تنزيل بياناتي' },
    hint: { en: 'A copy for you or your doctor', ar: 'نسخة لك أو لطبيبك' },
    contents: { en: 'In the file for {{name}}', ar: 'محتوى ملف {{name}}' },
    parts: {
      cover: { en: 'Profile and cover', ar: 'البيانات الشخصية والتغطية' },
      claims: { en: 'Claims and what was paid', ar: 'المطالبات والمبالغ المدفوعة' },
      conditions: { en: 'Health conditions', ar: 'الحالات الصحية' },
      readings: { en: 'Vital sign readings', ar: 'قراءات المؤشرات الحيوية' },
    },
    format: {
      en: 'The file is in FHIR, the standard that hospitals and health apps exchange records in.',
      ar: 'الملف بصيغة FHIR، وهي المعيار الذي تتبادل به المستشفيات والتطبيقات الصحية السجلات.',
    },
    period: { en: 'Readings to include', ar: 'فترة القراءات' },
    periods: {
      quarter: { en: '90 days', ar: '90 يومًا' },
      year: { en: 'One year', ar: 'سنة' },
      all: { en: 'All', ar: 'الكل' },
    },
    private: {
      en: 'Anyone who has this file can read it. Share it only with people you trust.',
      ar: 'يستطيع كل من يصله هذا الملف قراءته، فلا تشاركه إلا مع من تثق به.',
    },
    download: { en: 'Save or share the file', ar: 'حفظ الملف أو مشاركته' },
  },
};

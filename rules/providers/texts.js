export default {
  providerTypes: {
    hospital: { en: 'Hospital', ar: 'مستشفى' },
    clinic: { en: 'Clinic', ar: 'عيادة' },
    pharmacy: { en: 'Pharmacy', ar: 'صيدلية' },
    lab: { en: 'Laboratory', ar: 'مختبر' },
    optical: { en: 'Optician', ar: 'بصريات' },
  },
  services: {
    general: { en: 'General practice', ar: 'طب عام' },
    internal: { en: 'Internal medicine', ar: 'الباطنية' },
    pediatrics: { en: 'Paediatrics', ar: 'طب الأطفال' },
    cardiology: { en: 'Cardiology', ar: 'أمراض القلب' },
    endocrinology: { en: 'Diabetes and endocrinology', ar: 'السكري والغدد الصماء' },
    gynecology: { en: 'Obstetrics and gynaecology', ar: 'النساء والولادة' },
    dermatology: { en: 'Dermatology', ar: 'الجلدية' },
    orthopedics: { en: 'Orthopaedics', ar: 'العظام' },
    ent: { en: 'Ear, nose and throat', ar: 'الأنف والأذن والحنجرة' },
    ophthalmology: { en: 'Eye care', ar: 'العيون' },
    dentistry: { en: 'Dentistry', ar: 'الأسنان' },
    psychiatry: { en: 'Mental health', ar: 'الصحة النفسية' },
    physiotherapy: { en: 'Physiotherapy', ar: 'العلاج الطبيعي' },
    nutrition: { en: 'Nutrition', ar: 'التغذية' },
    vaccination: { en: 'Vaccination', ar: 'التطعيم' },
  },
  errors: {
    providerUnknown: {
      en: 'No provider in the network has this id or code.',
      ar: 'لا يوجد في الشبكة مقدم خدمة بهذا المعرّف أو الرمز.',
    },
    positionNeeded: {
      en: 'A search by distance needs both lat and lng.',
      ar: 'يحتاج البحث بالمسافة إلى خط العرض وخط الطول معًا.',
    },
  },
};

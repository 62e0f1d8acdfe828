import { alert, alerts } from './alert-texts.js';

const impossible = (en, ar) => ({
  en: `${en} must be from {{min}} to {{max}} {{unit}}. Check the number.`,
  ar: `يجب أن تكون قيمة ${ar} من {{min}} إلى {{max}} $t(twin.units.{{unit}}). تحقق من الرقم.`,
});

export default {
  errors: {
    hrImpossible: impossible('Heart rate', 'النبض'),
    bpImpossible: impossible('Systolic pressure', 'الضغط الانقباضي'),
    diastolicImpossible: impossible('Diastolic pressure', 'الضغط الانبساطي'),
    glucoseImpossible: impossible('Glucose', 'سكر الدم'),
    spo2Impossible: impossible('Blood oxygen', 'أكسجين الدم'),
    weightImpossible: impossible('Weight', 'الوزن'),
    stepsImpossible: {
      en: 'A day’s steps must be from {{min}} to {{max}}. Check the number.',
      ar: 'يجب أن تكون خطوات اليوم من {{min}} إلى {{max}}. تحقق من الرقم.',
    },
    glucoseUnit: {
      en: 'Home meters do not show this glucose in {{unit}}. Did you mean {{meant}}?',
      ar: 'لا تعرض أجهزة قياس السكر هذه القيمة بوحدة {{unit}}. هل تقصد {{meant}}؟',
    },
    spo2Fraction: {
      en: 'Give blood oxygen as a percentage, like 98, not as a fraction.',
      ar: 'أدخل أكسجين الدم نسبةً مئوية، مثل 98، لا كسرًا.',
    },
    bpReversed: {
      en: 'Diastolic pressure must be lower than systolic. Are the two swapped?',
      ar: 'يجب أن يكون الضغط الانبساطي أقل من الانقباضي. هل عكست الرقمين؟',
    },
    readingInFuture: {
      en: 'This time is in the future. Check it, and the device’s clock.',
      ar: 'هذا الوقت في المستقبل. تحقق منه ومن ساعة الجهاز.',
    },
    diagnosedInFuture: {
      en: 'The date of diagnosis cannot be in the future.',
      ar: 'لا يمكن أن يكون تاريخ التشخيص في المستقبل.',
    },
    icdCodeInvalid: {
      en: 'Give an ICD-10 code, like E11.9, or leave this empty.',
      ar: 'أدخل رمز ICD-10، مثل E11.9، أو اترك الحقل فارغًا.',
    },
    goalEndPast: { en: 'Choose today or a later date.', ar: 'اختر اليوم أو تاريخًا لاحقًا.' },
    goalEndFar: { en: 'Choose a date within two years.', ar: 'اختر تاريخًا خلال سنتين.' },
    readingTooOld: {
      en: 'This time is before the year 2000. Check it, and the device’s clock.',
      ar: 'هذا الوقت قبل عام 2000. تحقق منه ومن ساعة الجهاز.',
    },
  },
  twin: {
    direction: { en: 'ltr', ar: 'rtl' },
    quantity: { en: '{{number}} {{unit}}', ar: '{{number}} {{unit}}' },
    range: { en: '{{low}} to {{high}}', ar: 'من {{low}} إلى {{high}}' },
    vitals: {
      hr: { en: 'Heart rate', ar: 'نبض القلب' },
      bp: { en: 'Blood pressure', ar: 'ضغط الدم' },
      glucose: { en: 'Glucose', ar: 'سكر الدم' },
      spo2: { en: 'Blood oxygen', ar: 'أكسجين الدم' },
      steps: { en: 'Steps', ar: 'الخطوات' },
      weight: { en: 'Weight', ar: 'الوزن' },
    },
    units: {
      bpm: { en: 'bpm', ar: 'نبضة/دقيقة' },
      mmHg: { en: 'mmHg', ar: 'ملم زئبق' },
      'mmol/L': { en: 'mmol/L', ar: 'مليمول/لتر' },
      'mg/dL': { en: 'mg/dL', ar: 'ملغ/دسل' },
      '%': { en: '%', ar: '%' },
      count: { en: 'steps', ar: 'خطوة' },
      kg: { en: 'kg', ar: 'كغ' },
      lb: { en: 'lb', ar: 'رطل' },
    },
    severities: {
      info: { en: 'Worth knowing', ar: 'للعلم' },
      warn: { en: 'Warning', ar: 'تحذير' },
      urgent: { en: 'Urgent', ar: 'عاجل' },
    },
    causes: {
      exercise: { en: 'Exercise', ar: 'تمرين رياضي' },
      travel: { en: 'Travel', ar: 'سفر' },
      fasting: { en: 'Fasting', ar: 'صيام' },
      wrong_reading: { en: 'Wrong reading', ar: 'قراءة خاطئة' },
    },
    risk: {
      age: { en: 'Age {{age}}', ar: 'العمر {{age}}' },
      alert: { en: 'Recent alert: {{title}}', ar: 'تنبيه حديث: {{title}}' },
      alerts: {
        en: 'Recent alerts ({{times}}): {{title}}',
        ar: 'تنبيهات حديثة ({{times}}): {{title}}',
      },
      bands: {
        low: { en: 'Low', ar: 'منخفض' },
        moderate: { en: 'Moderate', ar: 'متوسط' },
        high: { en: 'High', ar: 'مرتفع' },
      },
      disclaimer: {
        en: 'A guide from age, conditions and recent alerts. It is not a clinical score.',
        ar: 'مؤشر إرشادي مبني على العمر والحالات الصحية والتنبيهات الحديثة، وليس مقياسًا سريريًا.',
      },
    },
    alert,
    alerts,
  },
};

import { text } from '../shared/text';

export default {
  writes: {
    condition: text('New condition', 'حالة صحية جديدة'),
    conditionStatus: text('Change to a condition', 'تعديل حالة صحية'),
  },
  conditions: {
    title: text('Conditions', 'الحالات الصحية'),
    none: text('No conditions recorded', 'لا حالات مسجّلة'),
    noneHint: text(
      'Add any that a doctor has told you of, so that your twin knows what to watch.',
      'أضف ما أخبرك به الطبيب ليعرف توأمك الرقمي ما يتابعه.',
    ),
    add: text('Add a condition', 'أضف حالة'),
    save: text('Save condition', 'احفظ الحالة'),
    saved: text('Condition added', 'أُضيفت الحالة'),
    name: text('Condition', 'اسم الحالة'),
    pick: text('Or pick a common one', 'أو اختر من الحالات الشائعة'),
    common: {
      diabetes: text('Type 2 diabetes', 'السكري من النوع الثاني'),
      hypertension: text('High blood pressure', 'ارتفاع ضغط الدم'),
      cholesterol: text('High cholesterol', 'ارتفاع الكوليسترول'),
      asthma: text('Asthma', 'الربو'),
      heartFailure: text('Heart failure', 'قصور القلب'),
    },
    diagnosedAt: text('Diagnosed on (optional)', 'تاريخ التشخيص (اختياري)'),
    about: text(
      'It is marked as self-reported, and counts towards the risk score while it is active.',
      'تُسجّل على أنها مضافة منك، وتُحتسب في مؤشر الخطورة ما دامت قائمة.',
    ),
    since: text('Since {{date}}', 'منذ {{date}}'),
    status: { active: text('Active', 'قائمة'), resolved: text('Resolved', 'تم التعافي') },
    origin: {
      self: text('Self-reported', 'مضافة منك'),
      clinician: text('From a clinician', 'سجّلها طبيب'),
    },
    readOnly: text('Only the care team can change this.', 'لا يعدّلها إلا فريق الرعاية.'),
    mark: {
      resolved: text('Mark resolved', 'سجّل التعافي'),
      active: text('Mark active again', 'سجّل عودتها'),
    },
    marked: {
      resolved: text('Marked resolved', 'سُجّل التعافي'),
      active: text('Marked active', 'سُجّلت الحالة قائمة'),
    },
  },
};

import { addDays } from '../common/calendar.js';
import { conditionGroup } from '../vitals/conditions.js';

const step = (day, title, titleAr, screen) => ({ day, title, titleAr, screen });

const MEDICINES = step(1, 'Check your medication reminders', 'راجع تذكيرات أدويتك', 'medications');
const PRESSURE = step(0, 'Record your blood pressure', 'سجّل قراءة ضغط الدم', 'readings/new');
const WEIGHT = step(0, 'Record your weight', 'سجّل وزنك', 'readings/new');
const WALKING = step(3, 'Set a daily steps goal', 'حدّد هدفًا يوميًا للخطوات', 'goals');
const REPORT = step(
  14,
  'Tell your care team how it is going',
  'أخبر فريق الرعاية كيف تسير أمورك',
  'care-chat',
);
const REVIEW = step(28, 'Book a review with your doctor', 'احجز موعد متابعة مع طبيبك', 'book');

/** `fits` names the condition groups of the risk score. The last template fits any other. */
const TEMPLATES = {
  diabetes: {
    name: 'Living well with diabetes',
    nameAr: 'حياة أفضل مع السكري',
    fits: ['diabetes'],
    steps: [
      step(0, 'Record your fasting glucose', 'سجّل قراءة السكر وأنت صائم', 'readings/new'),
      MEDICINES,
      WALKING,
      step(7, 'Check your feet for cuts or sores', 'افحص قدميك بحثًا عن جروح أو تقرحات'),
      REPORT,
      step(21, 'Book your yearly eye check', 'احجز فحص العين السنوي', 'book'),
      REVIEW,
    ],
  },
  blood_pressure: {
    name: 'Steady blood pressure',
    nameAr: 'ضغط دم مستقر',
    fits: ['hypertension', 'kidney'],
    steps: [
      PRESSURE,
      MEDICINES,
      WALKING,
      step(
        7,
        'Measure morning and evening for a week',
        'قِس ضغطك صباحًا ومساءً لمدة أسبوع',
        'readings/new',
      ),
      step(10, 'Check the salt on three food labels', 'اقرأ كمية الملح على ثلاث عبوات غذائية'),
      REPORT,
      REVIEW,
    ],
  },
  heart: {
    name: 'Caring for your heart',
    nameAr: 'العناية بقلبك',
    fits: ['heart_failure', 'cardiovascular'],
    steps: [
      WEIGHT,
      PRESSURE,
      MEDICINES,
      step(
        3,
        'Ask your care team which activity suits you',
        'اسأل فريق الرعاية عن النشاط المناسب لك',
        'care-chat',
      ),
      REPORT,
      REVIEW,
    ],
  },
  breathing: {
    name: 'Easier breathing',
    nameAr: 'تنفّس أسهل',
    fits: ['asthma', 'lung'],
    steps: [
      step(0, 'Check that your inhaler is in date and not empty', 'تأكد أن البخاخ صالح وغير فارغ'),
      MEDICINES,
      step(5, 'Note what sets off your symptoms', 'دوّن ما يثير الأعراض لديك'),
      step(
        7,
        'Ask your care team for a written action plan',
        'اطلب من فريق الرعاية خطة عمل مكتوبة',
        'care-chat',
      ),
      REVIEW,
    ],
  },
  healthy_weight: {
    name: 'Healthy weight and habits',
    nameAr: 'وزن وعادات صحية',
    fits: ['obesity', 'prediabetes', 'cholesterol'],
    steps: [
      WEIGHT,
      WALKING,
      step(
        7,
        'Swap sweet drinks for water for a week',
        'اشرب الماء بدل المشروبات المحلاة لمدة أسبوع',
      ),
      REPORT,
      REVIEW,
    ],
  },
  follow_up: {
    name: 'Keeping on top of your condition',
    nameAr: 'متابعة حالتك الصحية',
    fits: [],
    steps: [
      step(0, 'Check that your health profile is up to date', 'تأكد أن ملفك الصحي محدَّث', 'profile'),
      MEDICINES,
      REPORT,
      REVIEW,
    ],
  },
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES);

export const describeTemplates = () =>
  Object.entries(TEMPLATES).map(([template, details]) => ({ template, ...details }));

/** The template for a condition, by its ICD-10 code or its name in either language. */
export function templateFor(condition) {
  const group = conditionGroup(condition).name;
  return TEMPLATE_NAMES.find(name => TEMPLATES[name].fits.includes(group)) ?? TEMPLATE_NAMES.at(-1);
}

/** A template as a program whose steps fall due counting from `startDate`. */
export function planProgram(template, startDate) {
  const { name, nameAr, steps } = TEMPLATES[template];
  return {
    name,
    nameAr,
    steps: steps.map(({ day, screen, ...titles }) => ({
      ...titles,
      dueDate: addDays(startDate, day),
      link: screen && `rafiq://${screen}`,
    })),
  };
}

import { text } from '../shared/text';

export default {
  writes: { goal: text('New goal', 'هدف جديد'), goalRemoved: text('Deleting a goal', 'حذف هدف') },
  goals: {
    title: text('Goals', 'الأهداف'),
    none: text('No goals yet', 'لا أهداف بعد'),
    noneHint: text('Set one, such as 8,000 steps in a day.', 'حدّد هدفًا، مثل 8,000 خطوة في اليوم.'),
    add: text('Set a goal', 'حدّد هدفًا'),
    save: text('Save goal', 'احفظ الهدف'),
    saved: text('Goal set', 'حُفظ الهدف'),
    metric: text('What is the goal for?', 'ما مجال الهدف؟'),
    metrics: {
      hr: text('Resting heart rate', 'النبض أثناء الراحة'),
      bp: text('Systolic blood pressure', 'ضغط الدم الانقباضي'),
      glucose: text('Glucose', 'سكر الدم'),
      spo2: text('Blood oxygen', 'أكسجين الدم'),
      steps: text('Steps in a day', 'الخطوات في اليوم'),
      weight: text('Weight', 'الوزن'),
    },
    direction: text('Direction', 'الاتجاه'),
    directions: { up: text('Up to', 'رفعه إلى'), down: text('Down to', 'خفضه إلى') },
    aim: {
      up: text('Up to {{target}}', 'رفعه إلى {{target}}'),
      down: text('Down to {{target}}', 'خفضه إلى {{target}}'),
    },
    target: text('Target', 'القيمة المستهدفة'),
    endDate: text('End date', 'تاريخ الانتهاء'),
    about: text(
      'The goal is met as soon as a reading reaches the target by this day.',
      'يتحقق الهدف متى بلغت إحدى القراءات القيمة المستهدفة قبل نهاية هذا اليوم.',
    ),
    latest: text('Latest: {{value}}', 'آخر قراءة: {{value}}'),
    atEnd: text('At the end: {{value}}', 'عند انتهاء المدة: {{value}}'),
    noReading: text('No reading yet', 'لا قراءة بعد'),
    status: {
      active: text('In progress', 'قيد التنفيذ'),
      met: text('Met', 'تحقّق'),
      missed: text('Missed', 'لم يتحقق'),
    },
    dates: {
      active: text('Until {{date}}', 'حتى {{date}}'),
      met: text('On {{date}}', 'في {{date}}'),
      missed: text('Ended {{date}}', 'انتهى في {{date}}'),
    },
    remove: text('Delete the goal: {{title}}', 'احذف هدف {{title}}'),
    removeAsk: text('Delete this goal?', 'حذف هذا الهدف؟'),
    removed: text('Goal deleted', 'حُذف الهدف'),
  },
};

import { counted, text } from '../shared/text';

export default {
  insight: {
    title: text('Your digital twin', 'توأمك الرقمي'),
    heard: text('Last heard from a device {{when}}.', 'آخر قراءة من جهاز {{when}}.'),
    neverHeard: text('No device has sent a reading yet.', 'لم تصلنا قراءة من أي جهاز بعد.'),
    notLive: text('This is not live monitoring.', 'هذه ليست مراقبة لحظية.'),
    watch: {
      title: text('Early signs of illness', 'العلامات المبكرة للمرض'),
      none: text(
        'Connect a watch, so that your twin can follow your resting heart rate.',
        'اربط ساعتك ليتابع توأمك نبضك أثناء الراحة.',
      ),
      stale: text(
        'Paused: there is no resting heart rate from the last two days.',
        'المتابعة متوقفة: لا قراءات نبض أثناء الراحة في آخر يومين.',
      ),
      learning: text(
        'Still learning your usual resting heart rate.',
        'ما زال توأمك يتعرّف على نبضك المعتاد أثناء الراحة.',
      ),
      quiet: text(
        'None raised from your resting heart rate and activity.',
        'لم تُرصد علامات في نبضك أثناء الراحة ونشاطك.',
      ),
    },
    forecast: text('Glucose forecast', 'توقّع سكر الدم'),
    forecastValue: text(
      'About {{value}} half an hour after the last reading',
      'نحو {{value}} بعد نصف ساعة من آخر قراءة',
    ),
    noForecast: text(
      'There is a forecast only for adults, and only while the sensor’s readings are fresh.',
      'يظهر التوقّع للبالغين فقط، وما دامت قراءات الحسّاس حديثة.',
    ),
    inRange: text(
      'Glucose in range {{percent}}% of the time',
      'السكر ضمن النطاق {{percent}}% من الوقت',
    ),
    sensorAverage: text('Average {{value}} over {{days}}', 'المتوسط {{value}} · {{days}}'),
    sensor: text('Glucose sensor', 'حسّاس السكر'),
    bands: {
      veryLow: text('Very low: under {{to}}', 'منخفض جدًا: أقل من {{to}}'),
      low: text('Low: {{from}} to {{to}}', 'منخفض: من {{from}} إلى {{to}}'),
      inRange: text('In range: {{from}} to {{to}}', 'ضمن النطاق: من {{from}} إلى {{to}}'),
      high: text('High: {{from}} to {{to}}', 'مرتفع: من {{from}} إلى {{to}}'),
      veryHigh: text('Very high: over {{from}}', 'مرتفع جدًا: أكثر من {{from}}'),
    },
    gmi: text('Estimated HbA1c (GMI)', 'السكر التراكمي التقديري'),
    cv: text('Variability', 'التذبذب'),
    sensorAbout: text(
      'Many adults with diabetes aim for over 70% in range, under 4% low and variability of 36% or less. Your doctor sets your own targets. The estimate can differ from a lab test.',
      'يستهدف كثير من البالغين المصابين بالسكري أكثر من 70% ضمن النطاق، وأقل من 4% انخفاضًا، وتذبذبًا لا يتجاوز 36%. طبيبك يحدد أهدافك، وقد يختلف التقدير عن تحليل المختبر.',
    ),
    pressure: text('Home blood pressure averages {{value}}', 'متوسط الضغط المنزلي {{value}}'),
    pressureOver: text('Last 7 days: {{readings}}', 'آخر 7 أيام: {{readings}}'),
  },
  risk: {
    title: text('Risk score', 'مؤشر الخطورة'),
    tile: text('Health risk', 'الخطورة الصحية'),
    unknown: text('No data', 'لا بيانات'),
    ageOnly: text('From age alone, until there are readings', 'من العمر فقط، إلى أن تتوفر قراءات'),
    outOf: text('{{score}} out of 100', '{{score}} من 100'),
    trend: {
      up: text('Up from {{score}} on {{date}}', 'ارتفع من {{score}} في {{date}}'),
      down: text('Down from {{score}} on {{date}}', 'انخفض من {{score}} في {{date}}'),
      steady: text('Unchanged since {{date}}', 'لم يتغير منذ {{date}}'),
    },
    factors: text('What makes up the score', 'مكوّنات المؤشر'),
    noFactors: text(
      'Nothing adds points now. The score knows only age and what is recorded here.',
      'لا شيء يضيف نقاطًا حاليًا. يعتمد المؤشر على العمر وما هو مسجّل هنا فقط.',
    ),
    points: counted(['point', 'points'], ['نقطة واحدة', 'نقطتان', 'نقاط', 'نقطة', 'نقطة']),
    history: text('Over time', 'مع الوقت'),
    on: text('{{score}} on {{date}}', '{{score}} في {{date}}'),
    about: text(
      'Under 25 is low, and 50 or more is high. An alert counts in full for a week, then by half until it is 30 days old.',
      'أقل من 25 منخفض، و50 فأكثر مرتفع. يُحتسب التنبيه كاملًا مدة أسبوع، ثم بنصف نقاطه حتى يمضي عليه 30 يومًا.',
    ),
    keepConditions: text('Keep them up to date for a truer score', 'حدّثها ليكون المؤشر أدق'),
  },
};

import { counted, text } from '../shared/text';

export default {
  writes: {
    readings: text('Health readings', 'قراءات صحية'),
    readingDeleted: text('Deleting a reading', 'حذف قراءة'),
  },
  health: {
    vitals: text('Vitals', 'المؤشرات الحيوية'),
    range: text('Period', 'المدة'),
    days: counted(['day', 'days'], ['يوم واحد', 'يومان', 'أيام', 'يومًا', 'يوم']),
    readings: counted(
      ['reading', 'readings'],
      ['قراءة واحدة', 'قراءتان', 'قراءات', 'قراءة', 'قراءة'],
    ),
    listComma: text(', ', '، '),
    latest: text('Latest', 'آخر قراءة'),
    lowest: text('Lowest', 'الأدنى'),
    average: text('Average', 'المتوسط'),
    highest: text('Highest', 'الأعلى'),
    allReadings: text('Readings', 'القراءات'),
    noReadings: text('No readings yet', 'لا قراءات بعد'),
    noReadingsHint: text(
      'Add one, or connect a watch or a meter.',
      'أضف قراءة، أو اربط ساعة أو جهاز قياس.',
    ),
    noneInRange: text('No readings in this period.', 'لا قراءات في هذه المدة.'),
    usual: text('Usual range: {{range}}', 'النطاق المعتاد: {{range}}'),
    usualAtRest: text('Usual at rest: {{range}}', 'المعتاد أثناء الراحة: {{range}}'),
    learning: text(
      'Still learning the usual range: {{days}} of readings to go.',
      'ما زلنا نتعرّف على النطاق المعتاد. المتبقي من أيام القياس: {{days}}.',
    ),
    learningAtRest: text(
      'Still learning the usual range: {{days}} of resting readings to go.',
      'ما زلنا نتعرّف على النطاق المعتاد. المتبقي من أيام القياس أثناء الراحة: {{days}}.',
    ),
    source: { manual: text('Typed in', 'إدخال يدوي'), device: text('Device', 'جهاز') },
    resting: text('At rest', 'أثناء الراحة'),
    summary: text('Summary for your doctor', 'ملخص لطبيبك'),
    summaryHint: text('A PDF to share, covering {{days}}', 'ملف PDF للمشاركة يغطي آخر {{days}}'),
    chart: {
      systolic: text('Systolic', 'الانقباضي'),
      diastolic: text('Diastolic', 'الانبساطي'),
      usual: text('Usual', 'المعتاد'),
      usualAtRest: text('Usual at rest', 'المعتاد أثناء الراحة'),
      warn: text('Warning: {{at}}', 'حد التحذير: {{at}}'),
      urgent: text('Urgent: {{at}}', 'حد الخطر: {{at}}'),
      summary: text(
        '{{vital}}, {{from}} to {{to}}. Lowest {{lowest}}, average {{average}}, highest {{highest}}.',
        '{{vital}} من {{from}} إلى {{to}}. الأدنى {{lowest}}، والمتوسط {{average}}، والأعلى {{highest}}.',
      ),
    },
    add: {
      title: text('Add reading', 'أضف قراءة'),
      what: text('What did you measure?', 'ماذا قست؟'),
      systolic: text('Systolic (top)', 'الانقباضي (العلوي)'),
      diastolic: text('Diastolic (bottom)', 'الانبساطي (السفلي)'),
      unit: text('Unit', 'الوحدة'),
      resting: text('Measured at rest', 'قيس أثناء الراحة'),
      when: text('When was it taken?', 'متى أُخذت القراءة؟'),
      now: text('Just now', 'الآن'),
      earlier: text('Earlier', 'في وقت سابق'),
      day: text('Date', 'التاريخ'),
      time: text('Time', 'الوقت'),
      save: text('Save reading', 'احفظ القراءة'),
      saved: text('Reading saved', 'حُفظت القراءة'),
      refused: text('The reading was not saved', 'لم تُحفظ القراءة'),
      whichUnit: text('Check the unit', 'تحقق من الوحدة'),
      saveAs: text('Save as {{value}}', 'احفظها {{value}}'),
      mend: text('Change the number', 'عدّل الرقم'),
      tips: {
        hr: text(
          'At rest means after sitting still for five minutes.',
          'أثناء الراحة يعني بعد الجلوس بهدوء خمس دقائق.',
        ),
        bp: text(
          'Sit for five minutes first, with your arm supported at heart level.',
          'اجلس خمس دقائق قبل القياس، وأسند ذراعك بمستوى القلب.',
        ),
        glucose: text('Choose the unit that your meter shows.', 'اختر الوحدة التي يعرضها جهازك.'),
        spo2: text(
          'Keep your hand warm and still until the number settles.',
          'أبقِ يدك دافئة وثابتة حتى يستقر الرقم.',
        ),
        steps: text(
          'Enter the whole day’s total. It replaces that day’s earlier count.',
          'أدخل مجموع خطوات اليوم كله، وسيحل محل العدد السابق لذلك اليوم.',
        ),
        weight: text('Weigh yourself at the same time each day.', 'قِس وزنك في الوقت نفسه كل يوم.'),
      },
    },
    delete: {
      label: text('Delete {{value}}', 'احذف {{value}}'),
      ask: text('Delete this reading?', 'حذف هذه القراءة؟'),
      hint: text(
        '{{value}}, {{when}}. An alert that rests on it alone is withdrawn.',
        '{{value}}، {{when}}. سيُسحب أي تنبيه سببه هذه القراءة وحدها.',
      ),
      done: text('Reading deleted', 'حُذفت القراءة'),
    },
  },
};

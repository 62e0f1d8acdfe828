const text = (en, ar) => ({ en, ar });

/** What all alerts share. */
export const alert = {
  usual: text('Your usual range is {{range}}.', 'نطاقك المعتاد {{range}}.'),
  usualForAge: text(
    'The usual resting range at this age is {{range}}.',
    'النطاق المعتاد أثناء الراحة في هذا العمر {{range}}.',
  ),
  stillLearning: text(
    'We are still learning what is usual for you.',
    'ما زلنا نتعرّف على المعتاد لديك.',
  ),
  disclaimer: text('This is not a diagnosis.', 'هذا ليس تشخيصًا طبيًا.'),
  lateTitle: text('Past reading: {{title}}', 'قراءة سابقة: {{title}}'),
  lateSeen: text(
    'A reading that reached us more than a day late was {{value}}.',
    'وصلتنا قراءة متأخرة أكثر من يوم، وكانت {{value}}.',
  ),
  lateAction: text(
    'Measure again now, and tell a doctor about that reading. If you feel unwell, get care at once.',
    'أعد القياس الآن، وأخبر الطبيب بتلك القراءة. إن شعرت بتوعك فاطلب الرعاية فورًا.',
  ),
  childAction: text(
    'This pulse is not high for a child of this age. Call a doctor if the child seems unwell, has a fever or breathes fast.',
    'هذا النبض ليس مرتفعًا لطفل في هذا العمر. اتصل بالطبيب إن بدا الطفل متوعكًا أو ارتفعت حرارته أو تسارع تنفسه.',
  ),
};

const bloodPressureWas = text('Blood pressure was {{value}}.', 'بلغ ضغط الدم {{value}}.');
const glucoseWas = text('Glucose was {{value}}.', 'بلغ سكر الدم {{value}}.');
const pulseWas = text('Resting heart rate was {{value}}.', 'بلغ النبض أثناء الراحة {{value}}.');
const highGlucoseAction = text(
  'Drink water and follow your diabetes plan, with a ketone test if you use insulin. Get urgent care if you vomit, feel drowsy or breathe fast.',
  'اشرب الماء واتبع خطة علاج السكري، وافحص الكيتونات إن كنت تستخدم الإنسولين. اطلب رعاية عاجلة عند القيء أو النعاس أو تسارع التنفس.',
);
const showDoctor = text(
  'Keep measuring morning and evening, and show the readings to a doctor this week. Do not change a medicine on your own.',
  'واصل القياس صباحًا ومساءً، واعرض القراءات على طبيب هذا الأسبوع. لا تغيّر أي دواء من تلقاء نفسك.',
);

/** Each kind's own words. */
export const alerts = {
  bp_high: {
    title: text('High blood pressure', 'ارتفاع ضغط الدم'),
    urgentTitle: text('Very high blood pressure', 'ارتفاع شديد في ضغط الدم'),
    seen: bloodPressureWas,
    seenSustained: text(
      'The rise is sustained: at least three readings in a row were high, up to {{value}}.',
      'الارتفاع مستمر: ثلاث قراءات متتالية على الأقل كانت مرتفعة، وبلغت {{value}}.',
    ),
    action: text(
      'Sit quietly for five minutes, then measure again with your arm supported.',
      'اجلس بهدوء خمس دقائق، ثم أعد القياس وذراعك مسنودة.',
    ),
    sustainedAction: showDoctor,
    urgentAction: text(
      'Call emergency services now if you have chest pain, breathlessness, weakness, a severe headache, or trouble seeing or speaking. Otherwise sit down, measure again in five minutes and speak to a doctor now.',
      'اتصل بالطوارئ الآن إن شعرت بألم في الصدر أو ضيق في التنفس أو ضعف أو صداع شديد أو صعوبة في الرؤية أو الكلام. وإلا فاجلس، وأعد القياس بعد خمس دقائق، وتحدث إلى طبيب الآن.',
    ),
  },
  bp_low: {
    title: text('Low blood pressure', 'انخفاض ضغط الدم'),
    seen: bloodPressureWas,
    action: text(
      'Sit or lie down, drink water and measure again. Get urgent care if you feel faint, confused or short of breath.',
      'اجلس أو استلقِ، واشرب الماء، ثم أعد القياس. اطلب رعاية عاجلة إن شعرت بإغماء أو تشوش أو ضيق في التنفس.',
    ),
  },
  spo2_low: {
    title: text('Low blood oxygen', 'انخفاض أكسجين الدم'),
    urgentTitle: text('Very low blood oxygen', 'انخفاض شديد في أكسجين الدم'),
    seen: text('Blood oxygen was {{value}}.', 'بلغ أكسجين الدم {{value}}.'),
    urgentAction: text(
      'Call emergency services now if you are short of breath, confused or your lips look blue. Otherwise sit upright, measure again with a warm, still hand, and speak to a doctor now if it stays low.',
      'اتصل بالطوارئ الآن إن شعرت بضيق في التنفس أو تشوش أو ازرقّت شفتاك. وإلا فاجلس معتدلًا، وأعد القياس ويدك دافئة وثابتة، وتحدث إلى طبيب الآن إن بقي منخفضًا.',
    ),
  },
  glucose_low: {
    title: text('Low glucose', 'انخفاض سكر الدم'),
    urgentTitle: text('Very low glucose', 'انخفاض شديد في سكر الدم'),
    seen: glucoseWas,
    action: text(
      'Take 15 g of fast sugar, such as half a glass of juice, and measure again in 15 minutes. Do not drive until it is back up.',
      'تناول 15 غرامًا من سكر سريع، مثل نصف كوب عصير، وأعد القياس بعد 15 دقيقة. لا تقد السيارة حتى يرتفع.',
    ),
    urgentAction: text(
      'Take fast sugar now, even if you are fasting: half a glass of juice or three teaspoons of sugar. Measure again in 15 minutes and repeat if it is still low. If the person cannot swallow or is hard to wake, give nothing by mouth and call emergency services.',
      'تناول سكرًا سريعًا الآن، حتى لو كنت صائمًا: نصف كوب عصير أو ثلاث ملاعق صغيرة من السكر. أعد القياس بعد 15 دقيقة وكرر ذلك إن بقي منخفضًا. إن تعذّر على الشخص البلع أو صعب إيقاظه فلا تعطه شيئًا بالفم واتصل بالطوارئ.',
    ),
  },
  glucose_high: {
    title: text('Very high glucose', 'ارتفاع شديد في سكر الدم'),
    seen: glucoseWas,
    action: highGlucoseAction,
  },
  hr_high: {
    title: text('Fast resting heart rate', 'تسارع النبض أثناء الراحة'),
    seen: pulseWas,
    seenSustained: text(
      'At least three resting readings in a row were over 100, up to {{value}}.',
      'تجاوزت ثلاث قراءات متتالية على الأقل 100 أثناء الراحة، وبلغت {{value}}.',
    ),
    action: text(
      'Rest for ten minutes and measure again. Call emergency services if you have chest pain, breathlessness or feel faint.',
      'استرح عشر دقائق ثم أعد القياس. اتصل بالطوارئ إن شعرت بألم في الصدر أو ضيق في التنفس أو إغماء.',
    ),
    sustainedAction: text(
      'Rest, drink water and speak to a doctor today if it stays fast. Call emergency services if you have chest pain, breathlessness or feel faint.',
      'استرح واشرب الماء، وتحدث إلى طبيب اليوم إن بقي سريعًا. اتصل بالطوارئ إن شعرت بألم في الصدر أو ضيق في التنفس أو إغماء.',
    ),
  },
  hr_low: {
    title: text('Slow resting heart rate', 'بطء النبض أثناء الراحة'),
    seen: pulseWas,
    action: text(
      'Measure again. Get urgent care if you feel dizzy, faint or short of breath; otherwise tell your doctor.',
      'أعد القياس. اطلب رعاية عاجلة إن شعرت بدوار أو إغماء أو ضيق في التنفس، وإلا فأخبر طبيبك.',
    ),
  },
  illness: {
    title: text('Your body may be under strain', 'قد يكون جسمك مُجهَدًا'),
    seen: text(
      'Resting heart rate has been above your usual level lately, reaching {{value}}.',
      'كان نبضك أثناء الراحة أعلى من مستواه المعتاد مؤخرًا، وبلغ {{value}}.',
    ),
    seenWithSteps: text(
      'You have been moving less than usual lately, with a resting heart rate of up to {{value}}.',
      'كانت حركتك أقل من المعتاد مؤخرًا، وبلغ نبضك أثناء الراحة {{value}}.',
    ),
    action: text(
      'This can come before an illness, but also follows travel, fasting, hard exercise or poor sleep. Rest, drink water, and speak to a doctor if you feel unwell.',
      'قد يسبق هذا المرض، وقد ينتج أيضًا عن السفر أو الصيام أو التمرين الشاق أو قلة النوم. استرح واشرب الماء، وتحدث إلى طبيب إن شعرت بتوعك.',
    ),
  },
  glucose_low_soon: {
    title: text('Glucose may go low soon', 'قد ينخفض سكر الدم قريبًا'),
    seen: text(
      'Glucose was {{value}}, and its course suggests a low within the hour.',
      'بلغ سكر الدم {{value}}، ويشير مساره إلى احتمال انخفاضه خلال ساعة.',
    ),
    action: text(
      'Keep fast sugar at hand and check again in 15 minutes. Eat something before you drive or exercise.',
      'أبقِ سكرًا سريعًا في متناولك، وأعد الفحص بعد 15 دقيقة. تناول شيئًا قبل القيادة أو التمرين.',
    ),
  },
  glucose_sustained: {
    title: text('Glucose is staying high', 'سكر الدم مرتفع باستمرار'),
    seen: text(
      'Glucose stayed above {{other}} for two hours or more, reaching {{value}}.',
      'بقي سكر الدم فوق {{other}} ساعتين أو أكثر، وبلغ {{value}}.',
    ),
    action: highGlucoseAction,
  },
  glucose_average: {
    title: text('Glucose has been high this week', 'سكر الدم مرتفع هذا الأسبوع'),
    seen: text(
      'Glucose averaged {{value}} over the last week.',
      'بلغ متوسط سكر الدم {{value}} خلال الأسبوع الأخير.',
    ),
    action: text(
      'Show these readings to your doctor or care team. Do not change a medicine on your own.',
      'اعرض هذه القراءات على طبيبك أو فريق الرعاية. لا تغيّر أي دواء من تلقاء نفسك.',
    ),
  },
  bp_average: {
    title: text('Home blood pressure is high on average', 'متوسط ضغط الدم المنزلي مرتفع'),
    seen: text(
      'Blood pressure averaged {{value}} over the last week. At home, the limit is {{other}}.',
      'بلغ متوسط ضغط الدم {{value}} خلال الأسبوع الأخير. الحد في القياس المنزلي {{other}}.',
    ),
    action: showDoctor,
  },
  bp_drift: {
    title: text('Blood pressure is creeping up', 'ضغط الدم يرتفع تدريجيًا'),
    seen: text(
      'Blood pressure averaged {{value}} over the last week, up from {{other}}.',
      'بلغ متوسط ضغط الدم {{value}} خلال الأسبوع الأخير، بعد أن كان {{other}}.',
    ),
    action: text(
      'Measure morning and evening for a week, and mention the rise at your next visit.',
      'قِس الضغط صباحًا ومساءً لمدة أسبوع، واذكر هذا الارتفاع في زيارتك القادمة.',
    ),
  },
  spo2_drift: {
    title: text('Blood oxygen is lower than usual', 'أكسجين الدم أقل من المعتاد'),
    seen: text(
      'Blood oxygen averaged {{value}} over the last days, down from {{other}}.',
      'بلغ متوسط أكسجين الدم {{value}} في الأيام الأخيرة، بعد أن كان {{other}}.',
    ),
    action: text(
      'Check with a fingertip meter if you can. Speak to a doctor if it stays low, or at once if you are short of breath.',
      'تحقق بجهاز قياس الإصبع إن أمكن. تحدث إلى طبيب إن بقي منخفضًا، أو فورًا إن شعرت بضيق في التنفس.',
    ),
  },
  weight_gain: {
    title: text('Quick weight gain', 'زيادة سريعة في الوزن'),
    seen: text(
      'Weight rose from {{other}} to {{value}} within three days.',
      'ارتفع الوزن من {{other}} إلى {{value}} خلال ثلاثة أيام.',
    ),
    action: text(
      'With heart failure this can be fluid building up. Call your care team today, or emergency services if you are breathless at rest.',
      'مع قصور القلب قد يدل هذا على تجمّع السوائل. اتصل بفريق الرعاية اليوم، أو بالطوارئ إن ضاق تنفسك أثناء الراحة.',
    ),
  },
};

import { text } from '../shared/text';

export default {
  writes: { acknowledge: text('Acknowledging an alert', 'تأكيد الاطلاع على تنبيه') },
  alerts: {
    title: text('Alerts', 'التنبيهات'),
    one: text('Health alert', 'تنبيه صحي'),
    latest: text('Latest health alert', 'آخر تنبيه صحي'),
    seeOpen: text('See all {{open}} open alerts', 'اعرض كل التنبيهات المفتوحة ({{open}})'),
    none: text('No alerts', 'لا تنبيهات'),
    noneHint: text(
      'Alerts come only from the readings that you add or sync. If you feel unwell, get care.',
      'تصدر التنبيهات من القراءات التي تضيفها أو تزامنها فقط. إن شعرت بتوعك فاطلب الرعاية.',
    ),
    urgentDoctor: text('Urgent doctor', 'طبيب الحالات العاجلة'),
    emergency: text('Call emergency services: {{number}}', 'اتصل بالطوارئ: {{number}}'),
    whatToDo: text('What to do', 'ما عليك فعله'),
    whatWasSeen: text('What was seen', 'ما لاحظناه'),
    ended: text('Ended {{when}}', 'انتهى في {{when}}'),
    backInRange: text(
      'A reading was back in range {{when}}. If it happens again:',
      'عادت القراءة إلى النطاق {{when}}. إن تكرر ذلك:',
    ),
    onlyHere: text(
      'The care team cannot see this alert until it has been sent. If you need help, call emergency services.',
      'لن يرى فريق الرعاية هذا التنبيه حتى يُرسل. إن احتجت إلى مساعدة فاتصل بالطوارئ.',
    ),
    escalates: text(
      'Unless you acknowledge it, this alert goes to the care team {{when}}. Do not wait for them if you feel unwell.',
      'إن لم تؤكد اطلاعك فسيُحال التنبيه إلى فريق الرعاية {{when}}. لا تنتظرهم إن شعرت بتوعك.',
    ),
    escalated: text(
      'Passed to the care team on {{when}}. Do not wait for them if you feel unwell.',
      'أُحيل إلى فريق الرعاية في {{when}}. لا تنتظرهم إن شعرت بتوعك.',
    ),
    handled: text(
      'The care team followed this up on {{when}}.',
      'تابع فريق الرعاية هذا التنبيه في {{when}}.',
    ),
    acknowledge: text('Acknowledge', 'تأكيد الاطلاع'),
    acknowledged: text('Acknowledged', 'تم الاطلاع'),
    acknowledgedAt: text('Acknowledged on {{when}}.', 'تم الاطلاع في {{when}}.'),
    stopsEscalation: text(
      'Once you acknowledge it, this alert is not passed to the care team. Another dangerous reading raises a new one.',
      'بعد تأكيد اطلاعك لن يُحال هذا التنبيه إلى فريق الرعاية، وأي قراءة خطرة أخرى تُصدر تنبيهًا جديدًا.',
    ),
    cause: text('Could something explain it?', 'هل هناك ما يفسّره؟'),
    noCause: text('Nothing I know of', 'لا أعرف سببًا'),
    causeGiven: text('Cause: {{cause}}.', 'السبب: {{cause}}.'),
    wrongReadingHint: text(
      'The alert will not count towards the risk score. To take the reading off your charts too, delete it under “See the readings”.',
      'لن يُحتسب التنبيه في مؤشر الخطورة. ولإزالة القراءة من الرسوم أيضًا احذفها من «عرض القراءات».',
    ),
    confirm: text('I have seen this alert', 'اطّلعت على التنبيه'),
    measureAgain: text('Add a new reading', 'أضف قراءة جديدة'),
    askCall: text('Request a callback', 'اطلب اتصالًا'),
    askCallHint: text('The care team phones you', 'يتصل بك فريق الرعاية'),
    seeReadings: text('See the readings', 'عرض القراءات'),
    seeReadingsHint: text('Delete one that was a mistake', 'واحذف ما أُدخل خطأً'),
    withdrawn: text('This alert is no longer here', 'لم يعد هذا التنبيه موجودًا'),
    withdrawnHint: text(
      'An alert is withdrawn when its reading is deleted or corrected.',
      'يُسحب التنبيه عند حذف قراءته أو تصحيحها.',
    ),
  },
};

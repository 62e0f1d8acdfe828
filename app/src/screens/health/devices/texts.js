import { text } from '../shared/text';

export default {
  writes: { deviceDisconnected: text('Disconnecting health data', 'فصل البيانات الصحية') },
  devices: {
    title: text('Connected devices', 'الأجهزة المتصلة'),
    stores: {
      health_connect: text('Health Connect', 'Health Connect'),
      healthkit: text('Apple Health', 'Apple Health'),
    },
    none: text('No devices connected', 'لا أجهزة متصلة'),
    noneHint: text(
      'Watches, glucose sensors, cuffs and scales that save to {{name}} can feed your twin.',
      'يمكن للساعات وحسّاسات السكر وأجهزة الضغط والموازين التي تحفظ قراءاتها في {{name}} أن تغذّي توأمك الرقمي.',
    ),
    promises: {
      reads: text('Six vitals, read only', 'ستة مؤشرات، للقراءة فقط'),
      readsHint: text(
        'Heart rate, blood pressure, glucose, blood oxygen, steps and weight, going back 90 days.',
        'النبض وضغط الدم والسكر والأكسجين والخطوات والوزن، بدءًا من آخر 90 يومًا.',
      ),
      whose: text('Saved in {{name}}’s record', 'تُحفظ في سجل {{name}}'),
      whoseHint: text(
        'This phone’s health data belongs to one person. If it is someone else’s, switch person first.',
        'بيانات هذا الجوال الصحية تخص شخصًا واحدًا. إن كانت لغيره فبدّل الشخص أولًا.',
      ),
      who: text('Seen by the care team only', 'لا يراها من الموظفين إلا فريق الرعاية'),
      whoHint: text(
        'Claims and support staff cannot see readings.',
        'لا يطّلع موظفو المطالبات والدعم على القراءات.',
      ),
    },
    connect: text('Connect {{name}}', 'اربط {{name}}'),
    denied: text('Rafiq may not read your health data', 'لا يملك رفيق إذن قراءة بياناتك الصحية'),
    notAllowed: text('Not allowed: {{vitals}}', 'غير مسموح بقراءة: {{vitals}}'),
    allowHint: text(
      'What Rafiq cannot read is not charted and raises no alert. You can allow it in {{name}}.',
      'ما لا يقرؤه رفيق لا يظهر في الرسوم ولا يصدر عنه تنبيه. يمكنك منح الإذن من {{name}}.',
    ),
    noBackground: text('Syncs only while Rafiq is open', 'لا تتم المزامنة إلا والتطبيق مفتوح'),
    noBackgroundHint: text(
      'Allow background access in {{name}} to be told of a dangerous reading while the app is closed.',
      'اسمح بالوصول في الخلفية من {{name}} لننبّهك إلى القراءات الخطرة والتطبيق مغلق.',
    ),
    noNotifications: text('Notifications are off', 'الإشعارات متوقفة'),
    noNotificationsHint: text(
      'Rafiq cannot tell you of a dangerous reading until you open it.',
      'لن يتمكن رفيق من تنبيهك إلى قراءة خطرة حتى تفتحه.',
    ),
    belongsTo: text('Saved in {{name}}’s record', 'تُحفظ القراءات في سجل {{name}}'),
    lastSync: text('Last sync: {{when}}', 'آخر مزامنة: {{when}}'),
    neverSynced: text('Not fully synced yet', 'لم تكتمل أي مزامنة بعد'),
    syncNow: text('Sync now', 'زامن الآن'),
    reading: text('Syncing: {{vital}}', 'جارٍ مزامنة {{vital}}'),
    synced: text('Synced {{readings}}', 'تمت المزامنة: {{readings}}'),
    upToDate: text('Everything is up to date', 'كل القراءات محدّثة'),
    skipped: text(
      'Left out as impossible: {{readings}}.',
      'المستبعد لاستحالة قيمته: {{readings}}.',
    ),
    failed: text(
      'The sync did not finish. The next one goes on from here.',
      'لم تكتمل المزامنة، وستُستأنف من حيث توقفت.',
    ),
    offline: text(
      'New readings were checked for danger on this phone. They will be sent when you are back online.',
      'فُحصت القراءات الجديدة على هذا الجوال بحثًا عن أي خطر، وستُرسل عند عودة الاتصال.',
    ),
    sources: text('Sources', 'المصادر'),
    noSources: text(
      'Nothing has been read yet. Check that your device saves to {{name}}, and that Rafiq may read it there.',
      'لم نقرأ شيئًا بعد. تأكد أن جهازك يحفظ قراءاته في {{name}} وأن لرفيق إذن قراءتها.',
    ),
    when: text(
      'Rafiq syncs when you open it, and in the background when the phone allows. That can be hours apart, so keep your device’s own alarms on.',
      'يزامن رفيق عند فتحه، وفي الخلفية متى سمح الجوال. قد تفصل بين المزامنات ساعات، فأبقِ منبّهات جهازك مفعّلة.',
    ),
    manage: text('Permissions in {{name}}', 'الأذونات في {{name}}'),
    disconnect: text('Disconnect', 'افصل'),
    disconnectAsk: text('Disconnect {{name}}?', 'فصل {{name}}؟'),
    disconnectHint: text(
      'New readings will not sync or raise alerts. Those already synced stay in the record.',
      'لن تُزامن القراءات الجديدة ولن تصدر عنها تنبيهات. تبقى القراءات السابقة في السجل.',
    ),
    elsewhere: text('Connected before, or on another phone', 'رُبطت سابقًا أو على جوال آخر'),
    missing: text(
      'Health data is not available on this phone',
      'البيانات الصحية غير متاحة على هذا الجوال',
    ),
    outdated: text(
      'Health Connect must be installed or updated',
      'يلزم تثبيت Health Connect أو تحديثه',
    ),
    unavailableHint: text(
      'Devices connect through the phone’s health app. You can still add readings by hand.',
      'تُربط الأجهزة عبر تطبيق الصحة في الجوال. وما زال بإمكانك إضافة القراءات يدويًا.',
    ),
    install: text('Get Health Connect', 'نزّل Health Connect'),
    notification: {
      title: text('Open Rafiq now', 'افتح رفيق الآن'),
      body: text('Something needs your attention right away.', 'هناك أمر يحتاج إلى انتباهك فورًا.'),
    },
  },
};

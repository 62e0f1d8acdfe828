export default {
  assistant: {
    screens: {
      newClaim: {
        en: 'If you paid a bill yourself, file a cash claim with the date, the provider, the amount and a photo or PDF of the receipt. The form lists the documents to attach and estimates what you would get. You need bank details saved first.',
        ar: 'إذا دفعت الفاتورة بنفسك فقدّم مطالبة نقدية بتاريخ الخدمة واسم مقدمها والمبلغ وصورة الفاتورة. يعرض لك النموذج المستندات المطلوبة والمبلغ المتوقع، ويلزم أن يكون حسابك البنكي محفوظًا.',
      },
      appeal: {
        en: 'You can appeal once against a claim that was refused or paid short. Open the claim, choose to appeal and tell us why. An appeal never lowers what was already granted. For any other decision, ask for a callback.',
        ar: 'يمكنك الاعتراض مرة واحدة على مطالبة رُفضت أو دُفعت ناقصة. افتح المطالبة واختر الاعتراض واذكر السبب، ولن ينقص ذلك مما اعتُمد لك. ولأي قرار آخر اطلب اتصالًا.',
      },
      cards: {
        en: 'Your digital card is your proof of insurance, and it is ready now. It shows your member and policy numbers, opens offline and can fill the screen at the clinic’s desk. For a letter or a paper copy, ask for a callback.',
        ar: 'بطاقتك الرقمية هي إثبات تأمينك وهي جاهزة الآن. عليها رقم العضوية ورقم الوثيقة، وتفتح دون إنترنت، ويمكن عرضها بملء الشاشة عند الاستقبال. وإن احتجت خطابًا أو نسخة ورقية فاطلب اتصالًا.',
      },
      bank: {
        en: 'Add or change your IBAN under Bank details. We verify any change before paying to it.',
        ar: 'أضف الآيبان أو غيّره من صفحة الحساب البنكي. نتحقق من أي تغيير قبل التحويل إليه.',
      },
      statements: {
        en: 'Each month’s statement is under Statements, as a PDF that you can share.',
        ar: 'تجد كشف كل شهر في كشوف الحساب بصيغة PDF يمكنك مشاركتها.',
      },
      history: {
        en: 'Open a policy to see its earlier periods and changes.',
        ar: 'افتح الوثيقة لترى فتراتها السابقة وما طرأ عليها من تغييرات.',
      },
      dependents: {
        en: 'Everyone on your policy is listed under Dependents, each with a card and a profile.',
        ar: 'تجد كل المشمولين بوثيقتك في صفحة التابعين، ولكل منهم بطاقته وملفه.',
      },
      stranger: {
        en: 'I can’t find that relative among the members of your family here, so I have no cover or records to show for them.',
        ar: 'لم أجد هذا القريب بين أفراد أسرتك المسجلين لدينا، فليس عندي تغطية أو سجلات تخصه.',
      },
      change: {
        en: 'I can’t change anything myself. To change, renew or cancel a policy, change who is on it or correct your details, ask for a callback and our team will help.',
        ar: 'لا أستطيع تغيير أي شيء بنفسي. لتعديل الوثيقة أو تجديدها أو إلغائها، أو تغيير المشمولين بها، أو تصحيح بياناتك، اطلب اتصالًا وسيساعدك فريقنا.',
      },
      support: {
        en: 'Our team can call you at a time that you choose, or you can write to us on WhatsApp from Support.',
        ar: 'يمكن لفريقنا الاتصال بك في الوقت الذي تختاره، أو راسلنا عبر واتساب من صفحة الدعم.',
      },
      providers: {
        en: 'Provider search shows the hospitals, clinics and pharmacies in the network, by name, specialty, tier or distance.',
        ar: 'في دليل مقدمي الخدمة تجد مستشفيات الشبكة وعياداتها وصيدلياتها، وتبحث بالاسم أو التخصص أو الفئة أو المسافة.',
      },
      book: {
        en: 'You can book a consultation or a vaccination in person, by video or at home.',
        ar: 'يمكنك حجز استشارة أو تطعيم في العيادة أو بالفيديو أو في المنزل.',
      },
      appointments: {
        en: 'Your bookings are under My appointments, where you can join or cancel them. To move one, cancel it and book again.',
        ar: 'تجد حجوزاتك في «مواعيدي»، ومنها تنضم إلى الموعد أو تلغيه. ولتغيير موعد ألغِه واحجز من جديد.',
      },
      urgent: {
        en: 'You can join the queue for a video call with a doctor now. If a life is at risk, call {{number}} instead.',
        ar: 'يمكنك الانضمام الآن إلى قائمة الانتظار لمكالمة فيديو مع طبيب. وإن كانت الحياة في خطر فاتصل بالرقم {{number}}.',
      },
      medications: {
        en: 'Under Medications you can see each dose, set reminders, reorder for delivery or pickup, and follow an order.',
        ar: 'في صفحة الأدوية تجد الجرعات، وتضبط التذكيرات، وتعيد الطلب بالتوصيل أو الاستلام، وتتابع طلبك.',
      },
      medical: {
        en: 'That is a question for a doctor: I can’t judge symptoms or advise on treatment. You can talk to one now or book a visit. If it is severe or getting worse quickly, call {{number}}.',
        ar: 'هذا سؤال للطبيب، فأنا لا أقيّم الأعراض ولا أصف علاجًا. يمكنك التحدث مع طبيب الآن أو حجز موعد. وإن كانت الحالة شديدة أو تسوء بسرعة فاتصل بالرقم {{number}}.',
      },
      health: {
        en: 'The Health tab has your readings, their charts and your risk score.',
        ar: 'في تبويب الصحة تجد قراءاتك ورسومها البيانية ودرجة الخطورة.',
      },
      readings: {
        en: 'I can’t save or judge a reading. Enter it under Add reading, and the app alerts you at once if it is dangerous. If you feel very unwell, call {{number}}.',
        ar: 'لا أستطيع حفظ القراءة أو تقييمها. أدخلها من «إضافة قراءة» وسينبهك التطبيق فورًا إن كانت خطرة. وإن شعرت بتعب شديد فاتصل بالرقم {{number}}.',
      },
      devices: {
        en: 'Connect a watch or a medical device under Connected devices. It syncs through your phone’s health app.',
        ar: 'اربط ساعتك أو جهازك الطبي من صفحة الأجهزة المتصلة، وتتم المزامنة عبر تطبيق الصحة في هاتفك.',
      },
      alerts: {
        en: 'Each alert says what was seen, what is usual for you and what to do next.',
        ar: 'يوضح كل تنبيه ما لوحظ، وما هو معتاد لديك، وما عليك فعله.',
      },
      goals: {
        en: 'Under Goals you can set a target and an end date, and follow your progress.',
        ar: 'في صفحة الأهداف تحدد هدفك وتاريخ انتهائه وتتابع تقدمك.',
      },
      conditions: {
        en: 'Your recorded conditions are under Conditions, where you can also add one yourself.',
        ar: 'تجد حالاتك المسجلة في صفحة الحالات الصحية، ويمكنك إضافة حالة بنفسك.',
      },
      journey: {
        en: 'Your programs, tasks and the care team’s guidance are in the care journey.',
        ar: 'تجد برامجك ومهامك وإرشادات فريق الرعاية في رحلة الرعاية.',
      },
      careChat: {
        en: 'You can write to your care team in the care chat.',
        ar: 'يمكنك مراسلة فريق رعايتك من محادثة الرعاية.',
      },
      forms: {
        en: 'The forms assigned to you are under Forms. You can save a draft and finish later.',
        ar: 'تجد النماذج المطلوبة منك في صفحة النماذج، ويمكنك حفظ مسودة وإكمالها لاحقًا.',
      },
      offers: {
        en: 'Members’ discounts are under Offers, each with its terms and its code.',
        ar: 'تجد خصومات الأعضاء في صفحة العروض، ومع كل عرض شروطه ورمزه.',
      },
      reels: {
        en: 'Short videos on wellness and insurance are under Reels.',
        ar: 'تجد فيديوهات عن الصحة والتأمين في صفحة المقاطع القصيرة.',
      },
      knowledge: {
        en: 'The knowledge hub has our FAQs and articles.',
        ar: 'في مركز المعرفة تجد الأسئلة الشائعة والمقالات.',
      },
      profile: {
        en: 'Blood type, allergies and height are in your profile.',
        ar: 'تجد فصيلة الدم والحساسية والطول في ملفك الشخصي.',
      },
      settings: {
        en: 'Language, units, notification choices and sign-out are in Settings.',
        ar: 'تجد اللغة والوحدات وخيارات الإشعارات وتسجيل الخروج في الإعدادات.',
      },
      notifications: {
        en: 'Your past notifications are in one list, and Settings lets you choose which ones you get.',
        ar: 'تجد إشعاراتك السابقة في قائمة واحدة، وتختار ما يصلك منها في الإعدادات.',
      },
      security: {
        en: 'You sign in with a code by SMS, so there is no password. You can lock the app with your fingerprint or face.',
        ar: 'تسجّل دخولك برمز يصلك في رسالة، فلا توجد كلمة مرور. ويمكنك قفل التطبيق ببصمة الإصبع أو الوجه.',
      },
      myData: {
        en: 'Requests about your personal data are under My data.',
        ar: 'تجد الطلبات الخاصة ببياناتك الشخصية في صفحة «بياناتي».',
      },
      greeting: {
        en: 'Hello! Ask me about your cover, your claims and pre-approvals, or where to find something in the app.',
        ar: 'أهلًا بك! اسألني عن تغطيتك أو مطالباتك وموافقاتك، أو عن مكان أي شيء في التطبيق.',
      },
      thanks: { en: 'You’re welcome.', ar: 'على الرحب والسعة.' },
      unsure: {
        en: 'I’m not sure what you mean, and I won’t guess. I can help with your cover, claims, pre-approvals and finding things in the app. Try other words, or ask for a callback. In an emergency, call {{number}}.',
        ar: 'لست متأكدًا مما تقصد، ولا أريد أن أخمّن. أساعدك في التغطية والمطالبات والموافقات والوصول إلى صفحات التطبيق. جرّب صياغة أخرى أو اطلب اتصالًا. وفي الطوارئ اتصل بالرقم {{number}}.',
      },
    },
  },
};

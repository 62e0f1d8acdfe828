export default {
  providers: {
    title: { en: 'Find a provider', ar: 'ابحث عن مقدم خدمة' },
    hint: {
      en: 'Hospitals, clinics and pharmacies in your network',
      ar: 'المستشفيات والعيادات والصيدليات في شبكتك',
    },
    one: { en: 'Provider', ar: 'مقدم الخدمة' },
    search: { en: 'Name or specialty', ar: 'الاسم أو التخصص' },
    filter: { en: 'Filters', ar: 'تصفية' },
    filtersOn: { en: 'Filters ({{number}})', ar: 'تصفية ({{number}})' },
    filters: {
      type: { en: 'Type', ar: 'النوع' },
      specialty: { en: 'Specialty', ar: 'التخصص' },
      tier: { en: 'Network tier', ar: 'فئة الشبكة' },
      withinKm: { en: 'Distance', ar: 'المسافة' },
      city: { en: 'City', ar: 'المدينة' },
    },
    km: { en: '{{km}}\u00a0km', ar: '{{km}}\u00a0كم' },
    map: { en: 'Map', ar: 'الخريطة' },
    list: { en: 'List', ar: 'القائمة' },
    locationDenied: {
      en: 'Location is off for Rafiq. Choose a city, or allow it to see what is nearest.',
      ar: 'الموقع غير مفعّل لرفيق. اختر مدينة، أو فعّله لترى الأقرب إليك.',
    },
    locationUnavailable: {
      en: 'We could not find where you are. Choose a city.',
      ar: 'تعذّر تحديد موقعك. اختر مدينة.',
    },
    none: { en: 'No providers found', ar: 'لم نجد مقدمي خدمة' },
    noneHint: { en: 'Try fewer words or filters.', ar: 'جرّب كلمات أقل أو خفّف التصفية.' },
    clear: { en: 'Clear the search', ar: 'امسح البحث' },
    address: { en: 'Address', ar: 'العنوان' },
    hours: { en: 'Opening hours', ar: 'ساعات العمل' },
    phone: { en: 'Phone', ar: 'الهاتف' },
    call: { en: 'Call', ar: 'اتصال' },
    directions: { en: 'Directions', ar: 'الاتجاهات' },
    specialties: { en: 'Specialties', ar: 'التخصصات' },
    left: {
      en: 'This provider is no longer in the network.',
      ar: 'لم يعد مقدم الخدمة هذا ضمن الشبكة.',
    },
    noSlots: {
      en: 'This provider has no times to book in the app at the moment.',
      ar: 'لا تتوفر حاليًا مواعيد للحجز من التطبيق لدى مقدم الخدمة هذا.',
    },
  },
};

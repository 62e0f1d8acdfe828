export default {
  history: {
    joined: { en: 'Joined the policy, until {{date}}', ar: 'الانضمام إلى الوثيقة حتى {{date}}' },
    renewed: { en: 'Cover renewed until {{date}}', ar: 'تجديد التغطية حتى {{date}}' },
    shortened: {
      en: 'End of cover brought forward to {{date}}',
      ar: 'تقديم نهاية التغطية إلى {{date}}',
    },
    extended: { en: 'Cover extended to {{date}}', ar: 'تمديد التغطية حتى {{date}}' },
    class: {
      en: 'Class changed from {{was}} to {{became}}',
      ar: 'تغيير الفئة من {{was}} إلى {{became}}',
    },
    networkTier: {
      en: 'Network changed from {{was}} to {{became}}',
      ar: 'تغيير الشبكة من {{was}} إلى {{became}}',
    },
    suspended: { en: 'Cover suspended', ar: 'تعليق التغطية' },
    resumed: { en: 'Cover resumed', ar: 'استئناف التغطية' },
  },
};

export default {
  records: {
    history: { en: 'History', ar: 'السجل' },
    emergency: { en: 'Emergency: call {{number}}', ar: 'اتصل بالطوارئ {{number}}' },
    tiers: {
      basic: { en: 'Basic', ar: 'الأساسية' },
      bronze: { en: 'Bronze', ar: 'البرونزية' },
      silver: { en: 'Silver', ar: 'الفضية' },
      gold: { en: 'Gold', ar: 'الذهبية' },
      platinum: { en: 'Platinum', ar: 'البلاتينية' },
      diamond: { en: 'Diamond', ar: 'الماسية' },
    },
  },
};

export default {
  knowledge: {
    title: { en: 'Knowledge hub', ar: 'مركز المعرفة' },
    hint: { en: 'FAQs and articles', ar: 'أسئلة شائعة ومقالات' },
    search: { en: 'Search the hub', ar: 'ابحث في مركز المعرفة' },
    show: { en: 'Show', ar: 'عرض' },
    list: {
      faq: { en: 'FAQs', ar: 'الأسئلة الشائعة' },
      article: { en: 'Articles', ar: 'المقالات' },
    },
    kind: { faq: { en: 'FAQ', ar: 'سؤال شائع' }, article: { en: 'Article', ar: 'مقال' } },
    updated: { en: 'Updated {{date}}', ar: 'آخر تحديث {{date}}' },
    none: { en: 'Nothing here yet', ar: 'لا يوجد محتوى بعد' },
    noneHint: { en: 'The companion may be able to answer you.', ar: 'قد تجد جوابك عند رفيق.' },
  },
};

export default {
  assistant: {
    title: { en: 'Ask Rafiq', ar: 'اسأل رفيق' },
    hint: { en: 'The AI companion', ar: 'مساعدك الذكي' },
    about: { en: 'About {{name}}', ar: 'بخصوص {{name}}' },
    enlarge: { en: 'Open full screen', ar: 'عرض بملء الشاشة' },
    placeholder: { en: 'Ask in Arabic or English', ar: 'اسأل بالعربية أو الإنجليزية' },
    hello: { en: 'How can I help?', ar: 'كيف أساعدك؟' },
    welcome: {
      en: 'Ask me about your cover, your claims or the app. I can’t change your records, and I do not diagnose.',
      ar: 'اسألني عن تغطيتك أو مطالباتك أو التطبيق. لا أغيّر شيئًا في سجلاتك، ولا أشخّص الحالات.',
    },
    examples: {
      cover: { en: 'Is dental covered?', ar: 'هل الأسنان مغطاة؟' },
      claim: { en: 'Where is my claim?', ar: 'أين وصلت مطالبتي؟' },
      approval: { en: 'What needs a pre-approval?', ar: 'ما الذي يحتاج موافقة مسبقة؟' },
    },
  },
};

export default {
  reels: {
    title: { en: 'Reels', ar: 'مقاطع قصيرة' },
    hint: { en: 'Short videos on wellness and insurance', ar: 'فيديوهات عن الصحة والتأمين' },
    play: { en: 'Play', ar: 'تشغيل' },
    pause: { en: 'Pause', ar: 'إيقاف مؤقت' },
    mute: { en: 'Turn the sound off', ar: 'كتم الصوت' },
    unmute: { en: 'Turn the sound on', ar: 'تشغيل الصوت' },
    next: { en: 'Next reel', ar: 'المقطع التالي' },
    open: { en: 'Try it now', ar: 'جرّب الآن' },
    failed: {
      en: 'This video could not be played. Check your connection.',
      ar: 'تعذّر تشغيل المقطع. تحقق من اتصالك.',
    },
    none: { en: 'No reels yet', ar: 'لا توجد مقاطع بعد' },
    noneHint: { en: 'New videos appear here.', ar: 'تظهر هنا المقاطع الجديدة.' },
  },
};

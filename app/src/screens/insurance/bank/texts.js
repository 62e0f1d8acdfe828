export default {
  writes: { bank: { en: 'Bank details', ar: 'البيانات البنكية' } },
  bank: {
    title: { en: 'Bank details', ar: 'البيانات البنكية' },
    hint: { en: 'Where we pay your cash claims', ar: 'الحساب الذي نحوّل إليه مستحقاتك' },
    holder: { en: 'Account holder', ar: 'اسم صاحب الحساب' },
    name: { en: 'Bank name', ar: 'اسم البنك' },
    iban: { en: 'IBAN', ar: 'رقم الآيبان' },
    ibanHint: { en: 'You can paste it from your bank’s app.', ar: 'يمكنك لصقه من تطبيق بنكك.' },
    save: { en: 'Save bank details', ar: 'حفظ البيانات البنكية' },
    saved: { en: 'Bank details saved', ar: 'حُفظت البيانات البنكية' },
    change: { en: 'Change bank details', ar: 'تغيير البيانات البنكية' },
    changeHint: {
      en: 'After a change we text your registered phone, and hold payments until we have verified the new account.',
      ar: 'بعد التغيير نرسل رسالة إلى جوالك المسجّل، ونؤجّل الدفع حتى نتحقق من الحساب الجديد.',
    },
    needed: { en: 'Add your bank details first', ar: 'أضف بياناتك البنكية أولًا' },
    neededHint: {
      en: 'We need an account to pay a cash claim into. You will go straight on to your claim.',
      ar: 'نحتاج إلى حساب نحوّل إليه مبلغ المطالبة النقدية، ثم تتابع مطالبتك مباشرة.',
    },
    status: {
      pending: { en: 'Pending verification', ar: 'بانتظار التحقق' },
      verified: { en: 'Verified', ar: 'تم التحقق' },
      rejected: { en: 'Not verified', ar: 'تعذّر التحقق' },
    },
    about: {
      pending: {
        en: 'We are checking this account. You can file claims meanwhile; we pay them once it is verified.',
        ar: 'نتحقق الآن من هذا الحساب. يمكنك تقديم المطالبات، وندفعها بعد اكتمال التحقق.',
      },
      verified: {
        en: 'Approved cash claims are paid into this account.',
        ar: 'نحوّل مبالغ المطالبات النقدية المعتمدة إلى هذا الحساب.',
      },
      rejected: {
        en: 'We could not confirm this account. Check the name and IBAN, and save them again.',
        ar: 'لم نتمكن من تأكيد هذا الحساب. راجع الاسم والآيبان ثم احفظهما من جديد.',
      },
    },
  },
};

export default {
  errors: {
    doseTimeInvalid: {
      en: 'Write the time on the 24-hour clock, like 08:00 or 20:30.',
      ar: 'اكتب الوقت بنظام 24 ساعة، مثل 08:00 أو 20:30.',
    },
    doseInFuture: {
      en: 'A dose cannot be marked before its day.',
      ar: 'لا يمكن تسجيل الجرعة قبل يومها.',
    },
    prescribedFixed: {
      en: 'Only the care team can change or stop a prescribed medicine. You can change its times.',
      ar: 'تغيير الدواء الموصوف أو إيقافه من صلاحية فريق الرعاية وحده. يمكنك تغيير مواعيده.',
    },
    medicationStopped: { en: 'This medicine has been stopped.', ar: 'أُوقف هذا الدواء.' },
    noRefills: {
      en: 'No refills are left. Book a consultation to renew the prescription.',
      ar: 'نفدت مرات إعادة الصرف. احجز استشارة لتجديد الوصفة.',
    },
    notAPharmacy: { en: 'Choose a pharmacy in the network.', ar: 'اختر صيدلية من الشبكة.' },
    orderUnderway: {
      en: 'This order has been prepared and can no longer be cancelled here.',
      ar: 'جُهّز هذا الطلب ولم يعد ممكنًا إلغاؤه من هنا.',
    },
    orderMoveRefused: {
      en: 'An order that is {{from}} cannot become {{to}}.',
      ar: 'لا يمكن نقل الطلب من الحالة {{from}} إلى {{to}}.',
    },
    orderUnpaid: {
      en: 'The copay for this order has not been paid yet.',
      ar: 'لم تُدفع نسبة التحمّل لهذا الطلب بعد.',
    },
    nothingToPay: {
      en: 'There is nothing to pay online for this order.',
      ar: 'لا يوجد مبلغ يُدفع إلكترونيًا لهذا الطلب.',
    },
    gatewayUnavailable: {
      en: 'The payment page is unavailable. Your order is kept; try again shortly.',
      ar: 'صفحة الدفع غير متاحة. طلبك محفوظ؛ حاول بعد قليل.',
    },
    signatureInvalid: { en: 'The signature does not match.', ar: 'التوقيع غير مطابق.' },
    refundNotDue: {
      en: 'No refund is due on this payment.',
      ar: 'لا يوجد استرداد مستحق على هذه الدفعة.',
    },
  },
};

const body = {
  en: 'Open order {{reference}} for the details.',
  ar: 'افتح الطلب {{reference}} للاطلاع على التفاصيل.',
};

export default {
  notifications: {
    order: {
      ready: { title: { en: 'Your order is ready for pickup', ar: 'طلبك جاهز للاستلام' }, body },
      dispatched: { title: { en: 'Your order is on its way', ar: 'طلبك في الطريق إليك' }, body },
      delivered: { title: { en: 'Your order was handed over', ar: 'تم تسليم طلبك' }, body },
      cancelled: { title: { en: 'Your order was cancelled', ar: 'أُلغي طلبك' }, body },
    },
  },
};

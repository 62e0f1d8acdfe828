import { awaitsPayment } from '@rafiq/rules/medications/orders';

/** The look of each stage of an order, and of each step in its history. */
export const LOOKS = {
  toPay: { tone: 'waiting', icon: 'credit-card-outline' },
  placed: { tone: 'underway', icon: 'package-variant' },
  paid: { tone: 'underway', icon: 'credit-card-check-outline' },
  ready: { tone: 'waiting', icon: 'store-outline' },
  dispatched: { tone: 'underway', icon: 'truck-delivery-outline' },
  delivered: { tone: 'done', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
};

export const stageOf = order => (awaitsPayment(order) ? 'toPay' : order.status);

export const ORDER_STATUSES = ['placed', 'paid', 'ready', 'dispatched', 'delivered', 'cancelled'];

// An order's `payment` is `none`, `online` (before it is prepared) or `on_handover`.

export const awaitsPayment = ({ status, payment }) => status === 'placed' && payment === 'online';

/** A member may cancel until the pharmacy has prepared the order. */
export const memberMayCancel = ({ status }) => status === 'placed' || status === 'paid';

/** The statuses that staff may move an order to. Only the gateway makes one `paid`. */
export function staffMoves(order) {
  if (awaitsPayment(order)) return ['cancelled'];
  if (memberMayCancel(order)) {
    return [order.fulfilment === 'pickup' ? 'ready' : 'dispatched', 'cancelled'];
  }
  return ['ready', 'dispatched'].includes(order.status) ? ['delivered', 'cancelled'] : [];
}

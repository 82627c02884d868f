import { useEffect } from 'react';
import { useOnline } from '../../../lib/connection';
import { deliverPurchase } from '../api';
import { usePaymentGateway } from '../payment-gateway';

/** Sends the store's receipts to the API, whichever screen is open: at start, and on reconnect. */
export function PurchaseDelivery() {
  const gateway = usePaymentGateway();
  const online = useOnline();
  useEffect(() => (online ? gateway?.onPurchase(deliverPurchase) : undefined), [gateway, online]);
  return null;
}

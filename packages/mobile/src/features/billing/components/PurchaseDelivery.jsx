import { useEffect, useState } from 'react';
import { useOnline } from '../../../lib/connection';
import { isTemporary } from '../../../lib/errors';
import { deliverPurchase } from '../api';
import { usePaymentGateway } from '../payment-gateway';

const RETRY_MS = 30_000;

/** Sends the store's receipts to the API, whichever screen is open, until each has arrived. */
export function PurchaseDelivery() {
  const gateway = usePaymentGateway();
  const online = useOnline();
  const [round, setRound] = useState(0);

  useEffect(() => {
    if (!gateway || !online) return undefined;
    let retry;
    const stop = gateway.onPurchase((purchase) =>
      deliverPurchase(purchase).catch((error) => {
        // Listening anew brings every unfinished purchase again.
        if (isTemporary(error)) retry ??= setTimeout(() => setRound(round + 1), RETRY_MS);
        throw error;
      }),
    );
    return () => {
      clearTimeout(retry);
      stop();
    };
  }, [gateway, online, round]);

  return null;
}

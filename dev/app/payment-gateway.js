import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../../packages/mobile/src/lib/api';

// Like a real store, it keeps each purchase on the device until that has been delivered.
const UNFINISHED = 'test-store.unfinished.';

let deliver;

async function finish(purchase) {
  try {
    await deliver(purchase);
  } catch {
    return 'pending';
  }
  await AsyncStorage.removeItem(UNFINISHED + purchase.paymentId);
  return 'succeeded';
}

async function finishEarlierPurchases() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(UNFINISHED));
  for (const key of keys) await finish(JSON.parse(await AsyncStorage.getItem(key)));
}

/** A `PaymentGateway` whose every purchase succeeds at once, and takes no money. */
export const instantPaymentGateway = {
  async start(months, { paymentId }) {
    const receipt = await api.post('/dev/store/purchases', { paymentId }).catch(() => null);
    if (!receipt) return 'failed';
    const purchase = { ...receipt, paymentId };
    await AsyncStorage.setItem(UNFINISHED + paymentId, JSON.stringify(purchase));
    return finish(purchase);
  },

  onPurchase(listener) {
    deliver = listener;
    finishEarlierPurchases();
    return () => (deliver = undefined);
  },
};

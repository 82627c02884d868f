/**
 * Stores that sell every amount and take no money. They keep nothing: a token names its payment,
 * so a purchase outlives a restart of the server, as a real one does.
 */
export function createTestStores() {
  const PREFIX = 'test-purchase.';

  return {
    sells: () => true,
    async verify(store, { token }) {
      if (store !== 'app_store' || !token.startsWith(PREFIX)) return null;
      return { transactionId: token, paymentId: token.slice(PREFIX.length), isPending: false };
    },
    async finish() {},

    /** The receipt that a phone would get on buying this payment's product. */
    purchase: (paymentId) => ({ store: 'app_store', token: PREFIX + paymentId }),
  };
}

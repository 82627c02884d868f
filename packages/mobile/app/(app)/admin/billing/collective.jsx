export { CollectiveCheckout as default } from '../../../../src/features/billing/components/CollectiveCheckout';

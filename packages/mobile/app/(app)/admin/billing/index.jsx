export { AdminBilling as default } from '../../../../src/features/billing/components/AdminBilling';

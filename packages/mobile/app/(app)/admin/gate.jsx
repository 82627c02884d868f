export { AdminGate as default } from '../../../src/features/gate/components/AdminGate';

export { JoinByCode as default } from '../../../src/features/join/components/JoinByCode';

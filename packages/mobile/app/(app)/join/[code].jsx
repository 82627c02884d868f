export { JoinByLink as default } from '../../../src/features/join/components/JoinByLink';

export { Home as default } from '../../../src/features/home/components/Home';

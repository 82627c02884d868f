export { RegistrationSteps as default } from '../../src/features/associations/components/Registration';

export { AllPasses as default } from '../../../src/features/passes/components/AllPasses';

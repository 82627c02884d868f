export { AssociationSettings as default } from '../../../src/features/associations/components/AssociationSettings';

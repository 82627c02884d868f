/** A View that only lays out, for the parts that a list draws by the hundred. */
export { View as Box } from 'react-native';

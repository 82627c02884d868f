import { View } from 'react-native';
import { Row } from './Row';

const Track = ({ className }) => (
  <View className={`w-12 rounded-full p-1 ${className}`}>
    <View className="h-5 w-5 rounded-full bg-card" />
  </View>
);
const SwitchedOn = () => <Track className="items-end bg-accent" />;
const SwitchedOff = () => <Track className="items-start bg-edge" />;

/** A row that is a switch from edge to edge. */
export function SwitchRow({ value, onChange, ...row }) {
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      mark={value ? SwitchedOn : SwitchedOff}
      onPress={() => void onChange(!value)}
      {...row}
    />
  );
}

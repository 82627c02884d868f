import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useColors } from '../../theme';
import { RowGroup } from './Card';
import { Chips } from './Chips';
import { FieldFrame } from './Field';
import { Row } from './Row';

function Chosen() {
  const colors = useColors();
  return <CircleCheck size={28} fill={colors.accent} color={colors.card} />;
}

function NotChosen() {
  return <Circle size={28} strokeWidth={1.2} color={useColors().edge} />;
}

/** One choice among rows. An option is `{ value, label }`, and any props of a `Row`. */
export function Choices({ label, options, value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map(({ value: own, label: title, ...row }) => (
        <Row
          key={String(own)}
          role="radio"
          aria-checked={own === value}
          title={title}
          tone={own === value ? 'accent' : 'neutral'}
          mark={own === value ? Chosen : NotChosen}
          onPress={() => onChange(own)}
          {...row}
        />
      ))}
    </RowGroup>
  );
}

/** `Choices` as a field of a form, or `Chips` with `chips`. */
export function ChoiceField({ form, name, label, hint, options, chips }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const Picker = chips ? Chips : Choices;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Picker
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => void field.onChange(value)}
      />
    </FieldFrame>
  );
}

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

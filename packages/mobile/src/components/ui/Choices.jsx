import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useColors } from '../../theme';
import { RowGroup } from './Card';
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

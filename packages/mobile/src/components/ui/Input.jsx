import { TextInput } from 'react-native';
import { useColors } from '../../theme';

const CAPITALS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/** A bare text box, for use outside a form. `capitals` is for plates and codes. */
export function Input({ capitals, invalid, className = '', ...props }) {
  const colors = useColors();
  const type =
    capitals && props.value
      ? 'font-bold text-[18px] tracking-[1px] web:uppercase'
      : 'font-medium text-[16px]';
  return (
    <TextInput
      aria-invalid={invalid}
      maxFontSizeMultiplier={1.7}
      placeholderTextColor={colors.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-h-12 rounded-field border bg-card px-4 py-2.5 text-ink ${invalid ? 'border-problem' : 'border-edge'} ${type} ${className}`}
      {...(capitals && CAPITALS)}
      {...props}
    />
  );
}

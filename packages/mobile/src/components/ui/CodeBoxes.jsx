import { useRef } from 'react';
import OtpInput from 'react-native-otp-textinput';
import { useColors } from '../../theme';

const BOX = {
  flex: 1,
  width: 0,
  height: 60,
  margin: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 14,
  fontFamily: 'Manrope-Bold',
  fontWeight: 'normal',
  fontSize: 24,
};

/**
 * A code, one character a box. A whole code that is pasted or autofilled into any box fills them
 * all. It keeps its own text: a new `key` empties it. Other props go to each box.
 */
export function CodeBoxes({ label, length, invalid, onChange, ...props }) {
  const colors = useColors();
  const boxes = useRef(null);
  const typed = useRef('');

  // The library keeps what it is given in one box, and drops it if it holds a space.
  function spread({ nativeEvent: { text } }) {
    const characters = text.replace(/[^a-z\d]/gi, '');
    if (characters.length >= length) {
      queueMicrotask(() => boxes.current?.setValue(characters.slice(-length)));
    }
  }

  function change(text) {
    typed.current = text;
    if (text.length <= length) onChange(text);
  }

  // Fast typing can put a second character in a box before the focus has moved on.
  function pushOn(inBox) {
    if (inBox.length > 1 && inBox.length < length)
      boxes.current.setValue(typed.current.slice(0, length));
  }

  return (
    <OtpInput
      ref={boxes}
      inputCount={length}
      maxLength={length * 4}
      selectTextOnFocus
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={1.4}
      onChange={spread}
      handleTextChange={change}
      handleCellTextChange={pushOn}
      tintColor={colors.accent}
      offTintColor={invalid ? colors.problem : colors.edge}
      containerStyle={{ gap: 8 }}
      textInputStyle={{ ...BOX, color: colors.ink, backgroundColor: colors.card }}
      {...props}
    />
  );
}

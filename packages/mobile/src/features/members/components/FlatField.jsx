import { readFlat, writeFlat } from '@ograda/shared/flats';
import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, Input } from '../../../components/ui';
import { useIsCramped } from '../../../theme';

const PART_WIDTHS = { number: 'flex-[4]', block: 'flex-[3]', stair: 'flex-[3]' };
const ROOM_FOR_THREE = 290;

/** The label for what was typed. Reading it back drops a typed "ap." or a leading zero. */
function labelFor(typed) {
  // "A2/B/17" in the first box is the whole flat.
  const whole = readFlat(typed.number);
  const isWhole = whole.block && whole.stair && !typed.block && !typed.stair;
  const parts = isWhole ? whole : readFlat(writeFlat(typed));
  return Object.values(typed).some((part) => part.trim()) ? writeFlat(parts) : '';
}

/** The form's `unitLabel`, asked for as a number, a block and a stair. */
export function FlatField({ form, hint, autoFocus, onSubmit }) {
  const { t } = useTranslation('members');
  const noteId = useId();
  const isRow = !useIsCramped(ROOM_FOR_THREE);
  const { field, fieldState } = useController({ control: form.control, name: 'unitLabel' });
  const [typed, setTyped] = useState(() => readFlat(field.value));
  const error = fieldState.error && {
    message: fieldState.error.message === 'too_long' ? 'too_long' : 'flat_number',
  };

  function change(parts) {
    setTyped(parts);
    field.onChange(labelFor(parts));
  }

  return (
    <FieldFrame hint={hint ?? t('flat.hint')} error={error} noteId={noteId}>
      <View className={`gap-2 ${isRow ? 'flex-row items-end' : ''}`}>
        {Object.entries(PART_WIDTHS).map(([part, width]) => (
          <FieldFrame key={part} label={t(`flat.${part}`)} className={isRow ? width : ''}>
            <Input
              capitals
              aria-label={t(`flat.${part}`)}
              aria-describedby={noteId}
              value={typed[part]}
              onChangeText={(text) => change({ ...typed, [part]: text })}
              onSubmitEditing={onSubmit}
              {...(part === 'number' && { ref: field.ref, autoFocus, invalid: Boolean(error) })}
            />
          </FieldFrame>
        ))}
      </View>
    </FieldFrame>
  );
}

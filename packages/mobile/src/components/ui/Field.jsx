import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { explainField } from '../../lib/errors';
import { useColors } from '../../theme';
import { Text } from './Text';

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

/** A label over any control, with its hint or its form `error` under it. */
export function FieldFrame({ label, hint, error, noteId, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="strong" className="px-1">
          {label}
        </Text>
      ) : null}
      {children}
      {error && (
        <Text
          id={noteId}
          role="alert"
          aria-live="polite"
          variant="strong"
          tone="problem"
          className="px-1"
        >
          {explainField(error.message)}
        </Text>
      )}
      {hint && !error ? (
        <Text id={noteId} variant="detail" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A text field of a react-hook-form `form`. Other props, such as `multiline`, go to the input. */
export function TextField({ form, name, label, hint, optional, className, ...props }) {
  const { t } = useTranslation();
  const noteId = useId();
  const { field, fieldState } = useController({ control: form.control, name });
  const { error } = fieldState;
  const fullLabel = optional ? t('optional', { label }) : label;

  return (
    <FieldFrame label={fullLabel} hint={hint} error={error} noteId={noteId} className={className}>
      <Input
        ref={field.ref}
        aria-label={fullLabel}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={Boolean(error)}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        className={props.multiline ? 'min-h-32' : ''}
        {...props}
      />
    </FieldFrame>
  );
}

export function PlateField(props) {
  const { t } = useTranslation();
  return <TextField capitals label={t('plate')} placeholder="B 123 ABC" {...props} />;
}

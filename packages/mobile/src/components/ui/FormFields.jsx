import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices } from './Choices';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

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

export function ChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Choices
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => void field.onChange(value)}
      />
    </FieldFrame>
  );
}

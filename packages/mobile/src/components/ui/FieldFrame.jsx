import { View } from 'react-native';
import { explainField } from '../../lib/errors';
import { Text } from './Text';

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

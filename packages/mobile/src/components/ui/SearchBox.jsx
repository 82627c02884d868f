import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../../theme';
import { IconButton } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Input } from './Input';

const TYPING_PAUSE_MS = 200;

/** Keeps its own text. Calls `onSearch(text)` when typing pauses, and `onSubmit(text)` on Enter. */
export function SearchBox({ label, defaultValue = '', onSearch, onSubmit, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  // Large text would be cut short inside the box.
  const isLabelAbove = useHasLargeText();
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function change(typed) {
    setText(typed);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch?.(typed.trim()), typed ? TYPING_PAUSE_MS : 0);
  }

  return (
    <FieldFrame label={isLabelAbove && label} className="w-full max-w-page">
      <View className="justify-center">
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={isLabelAbove ? undefined : label}
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={120}
          value={text}
          onChangeText={change}
          onSubmitEditing={() => onSubmit?.(text.trim())}
          className={text ? 'pl-11 pr-11' : 'pl-11 pr-2'}
          {...props}
        />
        <View className="pointer-events-none absolute left-4">
          <Icon icon={Search} tone="muted" size={18} />
        </View>
        {text !== '' && (
          <View className="absolute right-0.5">
            <IconButton variant="bare" icon={X} label={t('clear')} onPress={() => change('')} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { copyText } from '../../lib/share';
import { IconButton } from './Button';
import { Row } from './Row';

/** A value with a button that copies it. `copy` is what is copied, if not the value as shown. */
export function CopyRow({ label, value, copy = value }) {
  const { t } = useTranslation();
  return (
    <Row
      caption={label}
      title={value}
      trailing={
        <IconButton
          icon={Copy}
          label={t('copyNamed', { name: label })}
          onPress={() => copyText(String(copy))}
        />
      }
    />
  );
}

import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choices, Row, Sheet } from '../../../components/ui';
import {
  LANGUAGE_NAMES,
  languageOfDevice,
  pickLanguage,
  usePickedLanguage,
} from '../../../lib/language';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

function LanguageSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const device = {
    value: null,
    label: t('deviceLanguage'),
    detail: LANGUAGE_NAMES[languageOfDevice()],
  };

  function pick(code) {
    pickLanguage(code);
    onClose();
  }

  return (
    <Sheet title={t('language')} onClose={onClose}>
      <Choices
        label={t('language')}
        options={[device, ...LANGUAGE_OPTIONS]}
        value={usePickedLanguage()}
        onChange={pick}
      />
    </Sheet>
  );
}

/** Shows the language and lets the user change it: a small button, or a `row` of Settings. */
export function LanguageButton({ row }) {
  const { t, i18n } = useTranslation('settings');
  const [open, setOpen] = useState(false);
  const name = LANGUAGE_NAMES[i18n.language];
  const opener = { icon: Languages, onPress: () => setOpen(true) };

  return (
    <>
      {row ? (
        <Row title={t('language')} detail={name} {...opener} />
      ) : (
        <Button small variant="plain" label={name} {...opener} />
      )}
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}

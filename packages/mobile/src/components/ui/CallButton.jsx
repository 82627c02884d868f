import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from './Button';

/** Dials `phone`: a round button that says "Call <name>", or a full one if given a `label`. */
export function CallButton({ phone, name, label, ...props }) {
  const { t } = useTranslation();
  if (!phone) return null;
  const Shape = label ? Button : IconButton;
  return (
    <Shape
      icon={Phone}
      variant="plain"
      label={label ?? t('call', { name })}
      onPress={() => openURL(`tel:${phone}`)}
      {...props}
    />
  );
}

export function CallAdminButton({ association, ...props }) {
  const { t } = useTranslation();
  return <CallButton phone={association.contactPhone} label={t('access.callAdmin')} {...props} />;
}

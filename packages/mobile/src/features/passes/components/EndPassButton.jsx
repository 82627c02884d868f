import { spacePlate } from '@ograda/shared/plates';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Button, IconButton } from '../../../components/ui';
import { useOnline } from '../../../lib/connection';
import { useUser } from '../../../lib/session';
import { toastDone } from '../../../lib/toast';
import { useRevokePass } from '../api';

/** Cancels the user's own open pass, or revokes another's. `round` leaves only the icon. */
export function EndPassButton({ pass, round, ...button }) {
  const { t } = useTranslation('passes');
  const online = useOnline();
  const verb = pass.issuerId === useUser()?.id ? 'cancelling' : 'revoking';
  const word = (key) => t(`${verb}.${key}`, { plate: spacePlate(pass.plate) });
  const revoke = useRevokePass(pass.id, { onSuccess: () => toastDone(word('done')) });

  async function end() {
    const question = { title: word('title'), text: word('text'), action: word('action') };
    if (await askToConfirm({ ...question, cancel: t('keep') })) revoke.run();
  }

  const shared = { busy: revoke.isPending, disabled: !online, onPress: () => void end() };
  if (round) return <IconButton icon={Ban} label={word('named')} {...shared} />;
  return <Button variant="danger" label={word('action')} {...shared} {...button} />;
}

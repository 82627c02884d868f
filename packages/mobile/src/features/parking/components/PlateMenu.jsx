import { spacePlate } from '@ograda/shared/plates';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Row, RowGroup, Sheet } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { toastDone } from '../../../lib/toast';
import { useDeletePlate, useRetryPlate } from '../api';
import { plateTicketHref } from '../plate-ticket';

/** What a plate's label means, and all that can be done about it. */
export function PlateMenu({ plate: { id, number, gateState }, isOwn, onClose }) {
  const { t } = useTranslation('parking');
  const { association } = useMembership();
  const plate = spacePlate(number);
  const retry = useRetryPlate(id, { onSuccess: onClose });
  const deletion = useDeletePlate(id, { onSuccess: () => toastDone(t('remove.done', { plate })) });

  async function askAndDelete() {
    const question = {
      title: t('remove.title', { plate }),
      text: t('remove.text'),
      action: t('delete'),
    };
    if (await askToConfirm(question)) await deletion.run();
  }

  const context = association.manualGate ? 'manual' : undefined;
  return (
    <Sheet title={plate} text={isOwn && t(`meaning.${gateState}`, { context })} onClose={onClose}>
      <RowGroup>
        {isOwn && (
          <Row
            icon={MessageCircle}
            title={t('tellAdmin')}
            href={plateTicketHref(number)}
            onPress={onClose}
          />
        )}
        {gateState !== 'checking' && (
          <Row icon={RotateCw} mark={null} title={t('checkAgain')} onPress={() => retry.run()} />
        )}
        <Row
          icon={Trash}
          tone="problem"
          mark={null}
          title={t('remove.open')}
          onPress={askAndDelete}
        />
      </RowGroup>
    </Sheet>
  );
}

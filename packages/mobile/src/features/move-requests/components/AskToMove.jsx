import { MAX_MOVE_REQUESTS_A_DAY, newMoveRequestSchema } from '@ograda/shared/move-requests';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, CallAdminButton, Card, PlateField, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useOnline } from '../../../lib/connection';
import { useSchemaForm } from '../../../lib/writes';
import { useAskToMove } from '../api';

export function AskToMove() {
  const { t } = useTranslation('move-requests');
  const { association } = useMembership();
  const online = useOnline();
  const form = useSchemaForm(newMoveRequestSchema, { plate: '' }, { reValidateMode: 'onSubmit' });
  const ask = useAskToMove({
    form,
    onSuccess() {
      form.resetField('plate');
      Keyboard.dismiss();
    },
  });
  const cannotAsk = !online || ask.error?.code === 'too_many';

  return (
    <Card className="gap-3">
      <Text>{t('intro')}</Text>
      <PlateField
        form={form}
        name="plate"
        label={t('theirPlate')}
        hint={t('perDay', { max: MAX_MOVE_REQUESTS_A_DAY })}
        enterKeyHint="send"
        onSubmitEditing={ask.submit}
      />
      <Button label={t('ask')} busy={ask.isPending} onPress={ask.submit} />
      {cannotAsk && <CallAdminButton association={association} />}
    </Card>
  );
}

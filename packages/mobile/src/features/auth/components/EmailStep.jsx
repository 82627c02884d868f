import { codeRequestSchema } from '@ograda/shared/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, TextField } from '../../../components/ui';
import { useSchemaForm } from '../../../lib/writes';
import { useRequestCode } from '../api';
import { AppleButton } from './AppleButton';
import { Step } from './Step';
import { Yard } from './Yard';

export function EmailStep({ email, onSent }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(codeRequestSchema, { email });
  const request = useRequestCode({ form, onSuccess: (_, sent) => onSent(sent.email) });

  return (
    <Step title={t('email.title')} lead={t('email.lead')}>
      <TextField
        form={form}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={request.submit}
      />
      <Button label={t('email.send')} busy={request.isPending} onPress={request.submit} />
      <AppleButton />
      <View className="grow justify-end gap-1 pt-4">
        <Yard />
        <Button small variant="quiet" label={t('privacy')} href="/privacy" />
      </View>
    </Step>
  );
}

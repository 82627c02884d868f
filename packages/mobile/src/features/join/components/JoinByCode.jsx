import { joinSchema } from '@ograda/shared/memberships';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Section, Text, TextField } from '../../../components/ui';
import { useSchemaForm } from '../../../lib/writes';
import { useJoinAssociation } from '../api';
import { PosterScanner } from './PosterScanner';

export function JoinByCode() {
  const { t } = useTranslation('join');
  const form = useSchemaForm(joinSchema, { code: '' });
  const join = useJoinAssociation({ form, fieldFor: { code_not_valid: 'code' } });

  function joinWith(code) {
    form.setValue('code', code);
    join.submit();
  }

  return (
    <Screen
      back
      refresh={false}
      title={t('title')}
      footer={<Button label={t('action')} busy={join.isPending} onPress={join.submit} />}
    >
      <Text tone="muted" className="px-1 pb-1">
        {t('whatIsShown')}
      </Text>
      <PosterScanner onCode={joinWith} onNoCamera={() => form.setFocus('code')} />
      <Section label={t('orType')}>
        <TextField
          capitals
          form={form}
          name="code"
          label={t('code')}
          hint={t('codeHint')}
          enterKeyHint="go"
          onSubmitEditing={join.submit}
        />
      </Section>
    </Screen>
  );
}

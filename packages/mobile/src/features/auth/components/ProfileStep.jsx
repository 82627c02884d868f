import { useTranslation } from 'react-i18next';
import { Button, Chips, FieldFrame } from '../../../components/ui';
import { pickLanguage } from '../../../lib/language';
import { LANGUAGE_OPTIONS } from '../../settings/components/Language';
import { ProfileFields, useProfileForm } from '../../settings/components/Profile';
import { signOutHere } from '../api';
import { Step } from './Step';

export function ProfileStep({ user, onLeave }) {
  const { t, i18n } = useTranslation('auth');
  const { form, save } = useProfileForm(user);

  function leave() {
    onLeave();
    return signOutHere();
  }

  return (
    <Step title={t('profile.title')} text={t('profile.text')}>
      <ProfileFields form={form} onSubmit={save.submit} />
      <FieldFrame label={t('settings:language')}>
        <Chips
          label={t('settings:language')}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={pickLanguage}
        />
      </FieldFrame>
      <Button label={t('continue')} busy={save.isPending} onPress={save.submit} className="mt-2" />
      <Button small variant="quiet" label={t('otherAddress')} onPress={leave} />
    </Step>
  );
}

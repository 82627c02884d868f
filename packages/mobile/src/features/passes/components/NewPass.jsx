import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PASSES } from '@ograda/shared/limits';
import { isOpenPass, newPassSchema } from '@ograda/shared/passes';
import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, PlateField, Screen, TextField } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useOnline } from '../../../lib/connection';
import { useIssuePass, usePasses } from '../api';
import { fromDraft } from '../hours';
import { HoursField } from './HoursField';
import { RecentGuests } from './RecentGuests';

// The draft is submitted raw, so that a retry a minute later is still the same pass.
const FORM = {
  resolver: zodResolver(z.preprocess(fromDraft, newPassSchema), undefined, { raw: true }),
  defaultValues: { plate: '', guestName: '', startsAt: null, endsAt: null, hours: 24 },
};

export function NewPass() {
  const { t } = useTranslation('passes');
  const { association } = useMembership();
  const online = useOnline();
  const open = usePasses({ filter: 'open' }).data?.items ?? [];
  const ended = usePasses({ filter: 'ended' }).data?.items ?? [];
  const form = useForm(FORM);
  const issue = useIssuePass({ form, onSuccess: ({ id }) => router.replace(`/passes/${id}`) });
  const isAtLimit = open.filter(isOpenPass).length >= MAX_PASSES && !issue.isPending && !issue.data;

  return (
    <Screen
      back="/guests"
      dirty={form.formState.isDirty}
      refresh={false}
      label={t('places.guests')}
      title={t('new')}
      footer={
        <Button
          label={t('create')}
          busy={issue.isPending}
          disabled={!online}
          onPress={issue.submit}
        />
      }
    >
      {!online && <Notice tone="waiting" icon={WifiOff} text={t('needsConnection')} />}
      {isAtLimit && <Notice tone="waiting" text={t('atLimit', { max: MAX_PASSES })} />}
      {association.manualGate && <Notice text={t('manualGate')} />}
      <PlateField
        form={form}
        name="plate"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('guestName')}
      />
      <TextField
        form={form}
        name="guestName"
        label={t('guestName')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <HoursField form={form} />
      <RecentGuests form={form} passes={[...open, ...ended]} />
    </Screen>
  );
}

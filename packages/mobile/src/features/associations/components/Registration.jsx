import { newAssociationSchema } from '@ograda/shared/associations';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Screen, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useSchemaForm } from '../../../lib/writes';
import { FlatField } from '../../members/components/FlatField';
import { useRegisterAssociation } from '../api';
import { BillingFields, ComplexFields, ContactPhoneField } from './AssociationFields';

const BLANK = {
  name: '',
  complexAddress: '',
  unitCount: '',
  billingMode: 'individual',
  pricePerMonthRon: '50',
  iban: '',
  contactPhone: '',
  unitLabel: '',
};

function OwnFields({ form, onSubmit }) {
  const { t } = useTranslation('associations');
  return (
    <>
      <ContactPhoneField form={form} onSubmit={() => form.setFocus('unitLabel')} />
      <Text variant="row" className="px-1 pt-3">
        {t('ownFlat')}
      </Text>
      <FlatField form={form} hint={t('ownFlatHint')} onSubmit={onSubmit} />
    </>
  );
}

const STEPS = [
  { name: 'complex', Fields: ComplexFields, checks: ['name', 'complexAddress', 'unitCount'] },
  { name: 'billing', Fields: BillingFields, checks: ['billingMode', 'pricePerMonthRon', 'iban'] },
  { name: 'contact', Fields: OwnFields },
];

function StepMarks({ reached }) {
  return (
    <View aria-hidden className="flex-row gap-1.5 px-1">
      {STEPS.map(({ name }, index) => (
        <View
          key={name}
          className={`h-1.5 flex-1 rounded-full ${index <= reached ? 'bg-accent' : 'bg-sunken'}`}
        />
      ))}
    </View>
  );
}

export function RegistrationSteps() {
  const { t } = useTranslation('associations');
  const { switchTo } = useMembership();
  const [index, setIndex] = useState(0);
  // Once a step has shown its errors, each goes as soon as it is mended.
  const form = useSchemaForm(newAssociationSchema, BLANK, { mode: 'onTouched' });
  const register = useRegisterAssociation({
    form,
    onSuccess({ id }) {
      switchTo(id, 'admin');
      router.replace('/admin/invite');
    },
  });
  const { name, Fields, checks } = STEPS[index];
  const isLast = index === STEPS.length - 1;

  async function goOn() {
    if (isLast) return register.submit();
    checks.forEach((field) => form.setValue(field, form.getValues(field), { shouldTouch: true }));
    if (await form.trigger(checks, { shouldFocus: true })) setIndex(index + 1);
  }

  return (
    <Screen
      back={index === 0 || (() => setIndex(index - 1))}
      dirty={form.formState.isDirty}
      refresh={false}
      step={name}
      label={t('step', { step: index + 1, steps: STEPS.length })}
      title={t('access.register')}
      footer={
        <Button
          label={isLast ? t('register') : t('continue')}
          busy={register.isPending}
          onPress={goOn}
        />
      }
    >
      <StepMarks reached={index} />
      <View className="gap-1 px-1 py-2">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(`part.${name}.title`)}
        </Text>
        <Text tone="muted">{t(`part.${name}.text`)}</Text>
      </View>
      <Fields form={form} onSubmit={goOn} />
    </Screen>
  );
}

import { BILLING_MODES } from '@ograda/shared/associations';
import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../../components/ui';

const MODE_ICONS = { individual: User, collective: Building2 };

export function ComplexFields({ form, onSubmit }) {
  const { t } = useTranslation('associations');
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('complexAddress')}
      />
      <TextField
        form={form}
        name="complexAddress"
        label={t('address')}
        hint={t('addressHint')}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('unitCount')}
      />
      <TextField
        form={form}
        name="unitCount"
        label={t('units')}
        inputMode="numeric"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function BillingFields({ form, ibanHint, onSubmit }) {
  const { t } = useTranslation('associations');
  return (
    <>
      <ChoiceField
        form={form}
        name="billingMode"
        label={t('whoPays')}
        options={BILLING_MODES.map((mode) => ({
          value: mode,
          icon: MODE_ICONS[mode],
          label: t(`mode.${mode}.title`),
          detail: t(`mode.${mode}.text`),
        }))}
      />
      <TextField
        form={form}
        name="pricePerMonthRon"
        label={t('price')}
        inputMode="decimal"
        onSubmitEditing={() => form.setFocus('iban')}
      />
      <TextField
        optional
        form={form}
        name="iban"
        label={t('iban')}
        hint={ibanHint ?? t('ibanHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function ContactPhoneField({ form, onSubmit }) {
  const { t } = useTranslation('associations');
  return (
    <TextField
      optional
      form={form}
      name="contactPhone"
      label={t('phone')}
      hint={t('phoneHint')}
      autoComplete="tel"
      inputMode="tel"
      onSubmitEditing={onSubmit}
    />
  );
}

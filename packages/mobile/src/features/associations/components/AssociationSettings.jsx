import { spacePhone } from '@ograda/shared/accounts';
import { associationChangeSchema } from '@ograda/shared/associations';
import { spaceIban } from '@ograda/shared/money';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Section } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { leaveScreen } from '../../../lib/navigation';
import { toastDone } from '../../../lib/toast';
import { useSchemaForm } from '../../../lib/writes';
import { useChangeAssociation } from '../api';
import { BillingFields, ComplexFields, ContactPhoneField } from './AssociationFields';

function asTyped(association, language) {
  const { name, complexAddress, unitCount, billingMode, iban, contactPhone } = association;
  const price = association.pricePerMonthRon;
  const minimumFractionDigits = Number.isInteger(price) ? 0 : 2;
  return {
    name,
    complexAddress,
    unitCount: String(unitCount),
    billingMode,
    pricePerMonthRon: price.toLocaleString(language, { useGrouping: false, minimumFractionDigits }),
    iban: iban ? spaceIban(iban) : '',
    contactPhone: contactPhone ? spacePhone(contactPhone) : '',
  };
}

export function AssociationSettings() {
  const { t, i18n } = useTranslation('associations');
  const { association } = useMembership();
  const values = asTyped(association, i18n.language);
  const form = useSchemaForm(associationChangeSchema, values, {
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  const save = useChangeAssociation(association, {
    form,
    onSuccess() {
      toastDone(t('saved'));
      leaveScreen('/admin');
    },
  });

  return (
    <Screen
      back="/admin"
      dirty={isDirty}
      refresh={false}
      label={t('places.admin')}
      title={t('settings')}
      footer={isDirty && <Button label={t('save')} busy={save.isPending} onPress={save.submit} />}
    >
      <Section label={t('part.complex.title')}>
        <ComplexFields form={form} onSubmit={save.submit} />
        <ContactPhoneField form={form} onSubmit={save.submit} />
      </Section>
      <Section label={t('part.billing.title')}>
        <BillingFields form={form} ibanHint={t('ibanChangeHint')} onSubmit={save.submit} />
        {(dirtyFields.billingMode || dirtyFields.pricePerMonthRon) && (
          <Notice text={t('paidTimeStays')} />
        )}
      </Section>
    </Screen>
  );
}

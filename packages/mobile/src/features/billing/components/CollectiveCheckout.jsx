import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, RowGroup, Screen, SwitchRow } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { Checkout } from './Checkout';
import { CountedFlats } from './CountedFlats';

export function CollectiveCheckout() {
  const { t } = useTranslation('billing');
  const { association } = useMembership();
  const [uncoveredOnly, setUncoveredOnly] = useState(false);
  const heading = { title: t('collective.title'), back: '/admin/billing' };

  if (association.billingMode !== 'collective') {
    return (
      <Screen label={association.name} {...heading}>
        <EmptyState icon={Users} title={t('modes.individual')} text={t('collective.switchFirst')}>
          <Button label={t('admin.settings')} href="/admin/association" />
        </EmptyState>
      </Screen>
    );
  }

  const renderScope = ({ units, exceedsUnitCount }) => (
    <>
      {exceedsUnitCount && (
        <Notice
          tone="waiting"
          title={t('collective.tooMany')}
          text={t('collective.tooManyText', { found: units.length, known: association.unitCount })}
        />
      )}
      {units.length === 0 && (
        <Notice text={uncoveredOnly ? t('collective.allCovered') : t('collective.noMembers')} />
      )}
      <RowGroup>
        <SwitchRow
          title={t('collective.uncoveredOnly')}
          value={uncoveredOnly}
          onChange={setUncoveredOnly}
        />
      </RowGroup>
    </>
  );

  return (
    <Checkout
      {...heading}
      payer={{ uncoveredOnly }}
      renderAbove={renderScope}
      renderBelow={({ units }) => units.length > 0 && <CountedFlats units={units} />}
    />
  );
}

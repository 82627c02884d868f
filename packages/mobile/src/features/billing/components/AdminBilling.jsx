import { spaceIban } from '@ograda/shared/money';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chips,
  IconButton,
  PagedList,
  Row,
  RowGroup,
  Screen,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { formatRon } from '../../../lib/format';
import { useIsWide } from '../../../theme';
import { sharePaymentSheet, useAssociationPayments } from '../api';
import { METHOD_ICONS } from '../wording';
import { historyListProps, transferListProps } from './BillingLists';
import { MissingIban } from './MissingIban';
import { MonthlyChart } from './MonthlyChart';

const TO_CONFIRM = { status: 'pending', method: 'transfer' };

function BillingLinks({ association: { billingMode, pricePerMonthRon, iban } }) {
  const { t } = useTranslation('billing');
  return (
    <View className="grow gap-3">
      {billingMode === 'collective' && (
        <Button label={t('collective.action')} href="/admin/billing/collective" />
      )}
      {billingMode === 'individual' && !iban && <MissingIban />}
      <RowGroup className="grow justify-evenly">
        <Row
          icon={FileSpreadsheet}
          tone="accent"
          title={t('statements:title')}
          detail={t('admin.statement')}
          href="/admin/statement"
        />
        <Row
          icon={METHOD_ICONS.cash}
          title={t('record.action')}
          detail={t('admin.recordHint')}
          href="/admin/members"
        />
        <Row
          icon={SlidersHorizontal}
          title={t(`modes.${billingMode}`)}
          detail={t('perMonth', { price: formatRon(pricePerMonthRon) })}
          href="/admin/association"
        >
          {iban && <Text variant="detail">{spaceIban(iban)}</Text>}
        </Row>
      </RowGroup>
    </View>
  );
}

export function AdminBilling() {
  const { t } = useTranslation('billing');
  const { association, membership } = useMembership();
  const isWide = useIsWide();
  const waiting = membership.home.waiting.transfers;
  const [showsHistory, setShowsHistory] = useState(!waiting);
  const transfers = useAssociationPayments(association.id, TO_CONFIRM);
  const history = useAssociationPayments(association.id);

  const exportPayments = () =>
    sharePaymentSheet(association.id, `${association.name} ${t('places.billing')}`);
  const exporting = { icon: Download, label: t('admin.export'), onPress: exportPayments };

  const links = <BillingLinks association={association} />;
  const chart = <MonthlyChart associationId={association.id} />;
  const header = (
    <>
      {isWide ? (
        <View className="flex-row gap-3">
          <View className="flex-1">{chart}</View>
          <View className="flex-1">{links}</View>
        </View>
      ) : (
        links
      )}
      <Chips
        label={t('admin.show')}
        options={[
          { value: false, label: t('admin.toConfirm'), count: waiting },
          { value: true, label: t('admin.history') },
        ]}
        value={showsHistory}
        onChange={setShowsHistory}
      />
      {!isWide && showsHistory && chart}
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      back="/admin"
      label={t('places.admin')}
      title={t('places.billing')}
      actions={
        isWide ? <Button small variant="plain" {...exporting} /> : <IconButton {...exporting} />
      }
    >
      <PagedList
        header={header}
        query={showsHistory ? history : transfers}
        {...(showsHistory ? historyListProps(t) : transferListProps(t))}
      />
    </Screen>
  );
}

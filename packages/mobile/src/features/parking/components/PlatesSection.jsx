import { MAX_PLATES } from '@ograda/shared/limits';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryView,
  RowGroup,
  Section,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { joinFacts } from '../../../lib/format';
import { usePlates } from '../api';
import { AddPlate } from './AddPlate';
import { PlateRow } from './PlateRow';

/** A member's plates, as they or an admin keep them. */
export function PlatesSection({ membershipId }) {
  const { t } = useTranslation('parking');
  const isOwn = useMembership().membership.id === membershipId;
  const query = usePlates(membershipId);
  const [adding, setAdding] = useState(false);
  const used = query.data?.length;
  const context = isOwn ? 'own' : 'member';

  const addButton = (
    <Button
      icon={Plus}
      variant={isOwn ? 'accent' : 'soft'}
      label={t('add.open')}
      onPress={() => setAdding(true)}
    />
  );

  const list = (plates) => (
    <>
      <RowGroup>
        {plates.map((plate) => (
          <PlateRow key={plate.id} plate={plate} isOwn={isOwn} />
        ))}
      </RowGroup>
      {used < MAX_PLATES ? (
        addButton
      ) : (
        <Text variant="detail" className="px-1">
          {t('full', { max: MAX_PLATES })}
        </Text>
      )}
    </>
  );

  const empty = (
    <EmptyState
      icon={isOwn && CarFront}
      title={t('empty.title')}
      text={t('empty.text', { context })}
    >
      {addButton}
    </EmptyState>
  );

  return (
    <Section
      label={joinFacts(t('cars', { context }), used && t('used', { used, max: MAX_PLATES }))}
    >
      <QueryView query={query} skeleton={<Skeleton rows={2} />}>
        {(plates) => (used ? list(plates) : empty)}
      </QueryView>
      {adding && <AddPlate membershipId={membershipId} onClose={() => setAdding(false)} />}
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Screen, Section } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useMarkSeen } from '../../notifications/use-mark-seen';
import { useMoveRequests } from '../api';
import { AllRequests } from './AllRequests';
import { AskToMove } from './AskToMove';
import { CarsToMove, waitsForUser } from './CarsToMove';
import { OwnRequests } from './OwnRequests';

export function MoveRequests() {
  const { t } = useTranslation('move-requests');
  const { association, isAdmin, view, switchTo } = useMembership();
  const showsAll = view === 'admin';
  const query = useMoveRequests(showsAll ? 'all' : 'own');
  useMarkSeen({ kind: 'move_request', associationId: association.id }, query.isSuccess);
  const List = showsAll ? AllRequests : OwnRequests;
  const waiting = query.data?.items.filter(waitsForUser) ?? [];
  const isOnlyForAsking = !showsAll && waiting.length === 0;

  return (
    <Screen
      back
      wide={showsAll}
      scroll={false}
      label={association.name}
      title={isOnlyForAsking ? t('title') : t('admin:blockedCars')}
    >
      <List query={query}>
        <View className="max-w-page gap-3">
          <CarsToMove requests={waiting} />
          {!isOnlyForAsking && <Section label={t('title')} />}
          <AskToMove />
          {isAdmin && !showsAll && (
            <Button
              variant="plain"
              label={t('seeAll')}
              onPress={() => switchTo(association.id, 'admin')}
            />
          )}
        </View>
      </List>
    </Screen>
  );
}

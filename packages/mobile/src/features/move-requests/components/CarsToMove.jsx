import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Plate, Text } from '../../../components/ui';
import { capitalise, formatMoment } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { usePromiseToMove } from '../api';

function CarToMove({ request }) {
  const { t } = useTranslation('move-requests');
  const promise = usePromiseToMove(request.id, { onSuccess: () => toastDone(t('neighbourTold')) });
  return (
    <View className="gap-3">
      <View>
        <Text variant="detail">{capitalise(formatMoment(request.createdAt))}</Text>
        <Text variant="heading">{t(`blocking.${request.side}`)}</Text>
      </View>
      <Plate number={request.plate} />
      <Button variant="plain" label={t('onMyWay')} onPress={promise.run} />
    </View>
  );
}

export const waitsForUser = ({ side, status }) =>
  status === 'waiting' && (side === 'owner' || side === 'host');

/** The user's cars that someone waits for: each once, since one answer reaches everyone. */
export function CarsToMove({ requests }) {
  const cars = new Map(requests.map((request) => [request.plate, request]));
  if (cars.size === 0) return null;
  return (
    <Card dark role="alert" className="gap-6">
      {[...cars.values()].map((request) => (
        <CarToMove key={request.id} request={request} />
      ))}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Plate, StatusPill, Text } from '../../../components/ui';
import { capitalise, formatMoment } from '../../../lib/format';

const TONES = {
  waiting: 'waiting',
  with_admins: 'waiting',
  on_my_way: 'good',
  unanswered: 'problem',
  unknown_car: 'problem',
};

export function MoveStatus({ request: { status } }) {
  const { t } = useTranslation('move-requests');
  return <StatusPill tone={TONES[status]} label={t(`statuses.${status}`)} />;
}

export function PlateAndTime({ request }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-10 gap-y-1">
      <Plate small number={request.plate} />
      <Text variant="detail">{capitalise(formatMoment(request.createdAt))}</Text>
    </View>
  );
}

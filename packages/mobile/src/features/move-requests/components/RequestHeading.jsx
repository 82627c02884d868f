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

export function RequestHeading({ request: { plate, status, createdAt } }) {
  const { t } = useTranslation('move-requests');
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <Plate small number={plate} />
        <Text variant="detail">{capitalise(formatMoment(createdAt))}</Text>
      </View>
      <StatusPill tone={TONES[status]} label={t(`statuses.${status}`)} />
    </>
  );
}

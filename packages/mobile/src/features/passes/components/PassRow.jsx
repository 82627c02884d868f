import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Plate, Row, Text } from '../../../components/ui';
import { formatHours } from '../hours';
import { PassStatus } from './PassStatus';

export function GuestAndPlate({ pass }) {
  const { t } = useTranslation('passes');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
      {pass.plate && <Plate small number={pass.plate} />}
      <Text variant="row" className="max-w-full">
        {pass.guestName ?? t('formerGuest')}
      </Text>
    </View>
  );
}

export function PassRow({ pass, note, trailing }) {
  return (
    <Row href={`/passes/${pass.id}`} trailing={trailing}>
      <GuestAndPlate pass={pass} />
      <View>
        <Text variant="detail">{formatHours(pass)}</Text>
        {note ? <Text variant="detail">{note}</Text> : null}
      </View>
      <PassStatus pass={pass} />
    </Row>
  );
}

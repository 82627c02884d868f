import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { useIsCramped } from '../../../theme';

const COUNTED = ['active', 'subscription_valid', 'needs_contact'];
const ROOM_FOR_THREE = 360;

export function MemberCounts({ counts }) {
  const { t } = useTranslation('admin');
  const isRow = !useIsCramped(ROOM_FOR_THREE);

  return (
    <View className={`gap-2 ${isRow ? 'flex-row' : ''}`}>
      {COUNTED.map((filter) => (
        <Card
          key={filter}
          flush
          dark={filter === 'needs_contact' && counts[filter] > 0}
          href={`/admin/members?filter=${filter}`}
          className={`justify-between gap-3 py-3 ${isRow ? 'flex-1 pl-3.5 pr-1' : 'flex-row-reverse items-center px-4'}`}
        >
          <Text variant="title">{counts[filter]}</Text>
          <Text variant="detail" className="shrink">
            {t(`counts.${filter}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

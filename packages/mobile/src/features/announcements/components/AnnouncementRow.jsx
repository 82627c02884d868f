import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToConfirm, IconButton, Text } from '../../../components/ui';
import { capitalise, formatMoment } from '../../../lib/format';
import { useTakeAnnouncementDown } from '../api';

function TakeDownButton({ announcement: { id, title } }) {
  const { t } = useTranslation('announcements');
  const takeDown = useTakeAnnouncementDown(id);

  async function ask() {
    const confirmed = await askToConfirm({
      title: t('takeDown.title'),
      text: t('takeDown.text', { title }),
      action: t('takeDown.action'),
    });
    if (confirmed) takeDown.run();
  }

  return (
    <IconButton
      icon={Trash2}
      variant="bare"
      label={t('takeDown.named', { title })}
      busy={takeDown.isPending}
      onPress={() => void ask()}
    />
  );
}

export function AnnouncementRow({ announcement, canTakeDown }) {
  return (
    <View className="gap-1.5 p-4">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="detail">{capitalise(formatMoment(announcement.createdAt))}</Text>
          <Text variant="row" role="heading" aria-level={2}>
            {announcement.title}
          </Text>
        </View>
        {canTakeDown && <TakeDownButton announcement={announcement} />}
      </View>
      <Text selectable>{announcement.body}</Text>
    </View>
  );
}

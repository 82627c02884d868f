import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import { askToConfirm, Button, ButtonRow, Card, IconButton, Text } from '../../../components/ui';
import { copyText, shareMessage } from '../../../lib/share';
import { toastDone } from '../../../lib/toast';
import { PRINT_COLORS } from '../../../theme';
import { useRegenerateCode } from '../api';
import { sharePoster } from '../poster';

export function InviteCodeCard({ invite: { code, joinUrl } }) {
  const { t } = useTranslation('invite');
  return (
    <Card flush className="items-center gap-2 px-4 pb-6 pt-4">
      {/* Dark on white in the dark too: many cameras read no other. */}
      <View accessible role="img" aria-label={t('qr')} className="rounded-field bg-paper p-4">
        <QrCode value={joinUrl} size={220} color={PRINT_COLORS.ink} />
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        <Text selectable variant="code">
          {code}
        </Text>
        <IconButton icon={Copy} label={t('copy')} onPress={() => copyText(code)} />
      </View>
      <Text variant="detail" className="text-center">
        {t('hint')}
      </Text>
    </Card>
  );
}

export function InviteActions({ association, invite }) {
  const { t } = useTranslation('invite');
  const regenerate = useRegenerateCode(association.id, {
    onSuccess: () => toastDone(t('regenerate.done')),
  });
  const message = t('message', { name: association.name, code: invite.code, link: invite.joinUrl });

  async function askToRegenerate() {
    const confirmed = await askToConfirm({
      title: t('regenerate.question'),
      text: t('regenerate.text', { code: invite.code }),
      action: t('regenerate.action'),
    });
    if (confirmed) await regenerate.run();
  }

  return (
    <>
      <Button icon={Printer} label={t('export')} onPress={() => sharePoster(association, invite)} />
      <ButtonRow>
        <Button
          variant="plain"
          className="grow"
          icon={Share2}
          label={t('shareLink')}
          onPress={() => shareMessage(message)}
        />
        <Button
          variant="plain"
          className="grow"
          icon={RefreshCw}
          label={t('regenerate.action')}
          onPress={askToRegenerate}
        />
      </ButtonRow>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { capitalise, formatMoment, joinFacts } from '../../../lib/format';

/** Why a plate is in one of the gate's lists: whose car or guest it is, or that it is nobody's. */
export function EntryReason({ list, entry: { member, pass } }) {
  const { t } = useTranslation('gate');
  if (!member) return <Text variant="detail">{t('nobodys', { context: list })}</Text>;

  const hours = pass && capitalise(`${formatMoment(pass.startsAt)} – ${formatMoment(pass.endsAt)}`);
  const detail = joinFacts(pass && t('host', { name: member.name }), member.unitLabel);
  return (
    <View>
      <Text variant="row">{pass ? t('guest', { name: pass.guestName }) : member.name}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
      {hours ? <Text variant="strong">{hours}</Text> : null}
    </View>
  );
}

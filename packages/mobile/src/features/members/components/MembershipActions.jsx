import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Row, RowGroup, Section } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { leaveScreen } from '../../../lib/navigation';
import { toastDone } from '../../../lib/toast';
import { useChangeMembership } from '../api';
import { memberName } from '../standing';
import { MemberContactSheet } from './EnteredMember';

const ACTIONS = {
  approve: { icon: UserCheck, change: { status: 'approved' } },
  decline: { icon: UserX, change: { status: 'rejected' }, ends: true },
  promote: { icon: ShieldCheck, change: { role: 'admin' } },
  demote: { icon: ShieldOff, change: { role: 'resident' } },
  remove: { icon: UserMinus, change: { status: 'removed' }, ends: true },
};

/** What an admin can do to this member. Their own way out is Leave, in Settings. */
function actionsFor({ status, role, user }, isSelf) {
  if (status === 'pending') return ['approve', 'decline'];
  const changeOfRole = role === 'admin' ? 'demote' : 'promote';
  return [user.hasAccount && changeOfRole, !isSelf && 'remove'].filter(Boolean);
}

function ActionRow({ member, action, isSelf }) {
  const { t } = useTranslation('members');
  const { icon, change, ends = false } = ACTIONS[action];
  const say = (part) => t(`action.${action}.${part}`, { name: memberName(t, member) });
  const write = useChangeMembership(member.id, {
    onSuccess() {
      toastDone(say('done'));
      if (isSelf) router.dismissTo('/');
      else if (ends) leaveScreen('/admin/members');
    },
  });

  async function ask() {
    const question = { title: say('question'), text: say('text'), action: say('title') };
    if (await askToConfirm({ ...question, danger: ends })) await write.run(change);
  }

  return <Row icon={icon} tone={ends ? 'problem' : 'neutral'} title={say('title')} onPress={ask} />;
}

export function MembershipActions({ member }) {
  const { t } = useTranslation('members');
  const isSelf = useMembership().membership.id === member.id;
  const [isEditing, setEditing] = useState(false);

  return (
    <Section label={t('membership')}>
      <RowGroup>
        {!member.user.hasAccount && (
          <Row icon={Pencil} title={t('editContact')} onPress={() => setEditing(true)} />
        )}
        {actionsFor(member, isSelf).map((action) => (
          <ActionRow key={action} member={member} action={action} isSelf={isSelf} />
        ))}
      </RowGroup>
      {isEditing && <MemberContactSheet member={member} onClose={() => setEditing(false)} />}
    </Section>
  );
}

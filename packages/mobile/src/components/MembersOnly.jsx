import Clock from 'lucide-react-native/icons/clock';
import Fence from 'lucide-react-native/icons/fence';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../contexts/Membership';
import { Button, CallAdminButton, EmptyState, ErrorState, QueryView, Screen } from './ui';

export function NoMembership() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Fence} title={t('access.noneTitle')} text={t('access.noneText')}>
      <Button icon={ScanLine} label={t('access.join')} href="/join" />
      <Button variant="plain" label={t('access.register')} href="/register" />
    </EmptyState>
  );
}

function ProofNeeded() {
  const { t } = useTranslation();
  const { membership, association } = useMembership();
  const call = <CallAdminButton association={association} />;

  if (membership.home.documentStatus === 'pending') {
    return (
      <EmptyState
        icon={Clock}
        tone="waiting"
        title={t('access.sentTitle')}
        text={t('access.sentText')}
      >
        <Button variant="soft" label={t('access.seeProof')} href="/documents" />
        {call}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Lock} title={t('access.proofTitle')} text={t('access.proofText')}>
      <Button label={t('access.upload')} href="/documents" />
      {call}
    </EmptyState>
  );
}

/**
 * Draws its children, a whole screen, for a member of the current association: an `approved` one
 * or an `admin`, if asked. Anyone else gets a screen with this `title` that says what to do.
 */
export function MembersOnly({ approved, admin, title, back, children }) {
  const { query, membership, association, isApproved, isAdmin } = useMembership();

  let obstacle = null;
  if (admin && !isAdmin) obstacle = <ErrorState error={{ status: 403, code: 'not_allowed' }} />;
  else if (!membership) obstacle = <NoMembership />;
  else if (approved && !isApproved) obstacle = <ProofNeeded />;

  // What was typed or opened for one association must not carry over to another.
  if (!obstacle) return <Fragment key={membership.id}>{children}</Fragment>;
  return (
    <Screen label={association?.name} title={title} back={back}>
      <QueryView query={query}>{() => obstacle}</QueryView>
    </Screen>
  );
}

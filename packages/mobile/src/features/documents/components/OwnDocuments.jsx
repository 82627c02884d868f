import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CallAdminButton,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { FlatRow } from '../../members/components/FlatRow';
import { useProofs } from '../api';
import { ProofCard } from './ProofCard';
import { ProofForm } from './ProofForm';

const STAGE_TONES = { needed: 'accent', sent: 'waiting', rejected: 'problem', approved: 'good' };

function stageOf({ status, home: { documentStatus } }) {
  if (status === 'approved') return 'approved';
  return { pending: 'sent', rejected: 'rejected' }[documentStatus] ?? 'needed';
}

function SentProofs({ query }) {
  const { t } = useTranslation('documents');
  return (
    <Section label={t('yours')}>
      <QueryView query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) => items.map((proof) => <ProofCard key={proof.id} proof={proof} />)}
      </QueryView>
    </Section>
  );
}

export function OwnDocuments() {
  const { t } = useTranslation('documents');
  const { membership, association, isApproved } = useMembership();
  const query = useProofs(membership.id);
  const [isAdding, setAdding] = useState(false);
  const stopAdding = () => setAdding(false);
  const stage = stageOf(membership);
  const needsProof = stage === 'needed' || stage === 'rejected';
  const reason = stage === 'rejected' && query.data?.items[0]?.reason;

  const standing = (
    <Notice
      tone={STAGE_TONES[stage]}
      title={t(`stage.${stage}.title`)}
      text={reason || t(`stage.${stage}.text`)}
    />
  );
  const sent = (
    <>
      {membership.home.documentStatus && <SentProofs query={query} />}
      <Text variant="detail" className="px-1">
        {t('whoSees')}
      </Text>
    </>
  );

  if (needsProof || isAdding) {
    return (
      <ProofForm
        above={standing}
        below={sent}
        onSent={stopAdding}
        onCancel={!needsProof && stopAdding}
      />
    );
  }
  return (
    <Screen back label={association.name} title={t('places.documents')}>
      {standing}
      {isApproved && membership.home.plates.total === 0 && (
        <Button icon={CarFront} label={t('addCar')} href="/parking" via="dismissTo" />
      )}
      <RowGroup>
        <FlatRow member={membership} isFixed={isApproved} />
      </RowGroup>
      {sent}
      <Button variant="plain" icon={Plus} label={t('another')} onPress={() => setAdding(true)} />
      {!isApproved && <CallAdminButton association={association} />}
    </Screen>
  );
}

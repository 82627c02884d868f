import Fence from 'lucide-react-native/icons/fence';
import FileCheck from 'lucide-react-native/icons/file-check';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Row, RowGroup, Section } from '../../../components/ui';
import { formatDaysAgo, joinFacts } from '../../../lib/format';
import { useIsCramped } from '../../../theme';

const QUEUES = [
  { name: 'documents', icon: FileCheck, href: '/admin/members?filter=pending' },
  { name: 'transfers', icon: Landmark, href: '/admin/billing' },
  { name: 'tickets', icon: MessageCircle, href: '/admin/tickets?status=unanswered' },
  { name: 'gate', icon: Fence, href: '/admin/gate' },
];

function WaitingProof({ proof: { membershipId, name, unitLabel, type, createdAt }, isOldest }) {
  const { t } = useTranslation('admin');
  const href = `/admin/members/${membershipId}`;
  const sent = joinFacts(t(`documents:type.${type}.title`), formatDaysAgo(createdAt));
  const review = (
    <Button
      small
      variant={isOldest ? 'accent' : 'soft'}
      label={t('review')}
      aria-label={`${t('review')}: ${name}`}
      href={href}
    />
  );
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={unitLabel ? `${unitLabel}\n${sent}` : sent}
      {...(useIsCramped() ? { href } : { trailing: review })}
    />
  );
}

/** The oldest proofs one by one, and a line for each other kind of work. */
export function WaitingWork({ summary: { waiting, oldestDocuments } }) {
  const { t } = useTranslation('admin');
  const counts = { ...waiting, documents: waiting.documents - oldestDocuments.length };
  const queues = QUEUES.filter(({ name }) => counts[name] > 0);

  if (oldestDocuments.length + queues.length === 0) return null;
  return (
    <Section label={t('waiting.title')}>
      <RowGroup>
        {oldestDocuments.map((proof, index) => (
          <WaitingProof key={proof.id} proof={proof} isOldest={index === 0} />
        ))}
        {queues.map(({ name, ...row }) => (
          <Row
            key={name}
            tone="waiting"
            title={t(`waiting.${name}`, { count: counts[name] })}
            {...row}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

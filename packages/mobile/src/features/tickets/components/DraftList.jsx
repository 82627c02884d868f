import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, Section, StatusPill, Text } from '../../../components/ui';
import { useOnline } from '../../../lib/connection';
import { capitalise, formatMoment, joinFacts } from '../../../lib/format';
import { useDraftProgress } from '../drafts/delivery';
import { DraftSheet, explainRefusal } from './DraftSheet';
import { TicketPicture } from './TicketRow';

function DraftState({ draft }) {
  const { t } = useTranslation('tickets');
  const online = useOnline();
  const progress = useDraftProgress(draft);

  if (draft.refusal) {
    return (
      <>
        <StatusPill tone="problem" label={t('drafts.refused')} />
        <Text variant="detail" tone="problem">
          {explainRefusal(draft.refusal)}
        </Text>
      </>
    );
  }
  if (progress === null) {
    return <StatusPill tone="waiting" label={online ? t('drafts.waiting') : t('drafts.offline')} />;
  }

  const percent = Math.round(progress * 100);
  return (
    <>
      <StatusPill tone="accent" icon={CloudUpload} label={t('drafts.sending')} />
      <View
        role="progressbar"
        aria-label={t('drafts.sending')}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-sunken"
      >
        <View style={{ width: `${percent}%` }} className="h-full rounded-full bg-accent" />
      </View>
    </>
  );
}

export function DraftList({ drafts }) {
  const { t } = useTranslation('tickets');
  const [openId, setOpenId] = useState(null);
  const open = drafts.find(({ id }) => id === openId);

  return (
    <Section label={t('drafts.title')}>
      <RowGroup>
        {[...drafts].reverse().map((draft) => (
          <Row
            key={draft.id}
            leading={<TicketPicture uri={draft.photos[0]?.uri} />}
            title={draft.fields.title}
            detail={joinFacts(
              capitalise(formatMoment(draft.createdAt)),
              draft.photos.length > 0 && t('photos.count', { count: draft.photos.length }),
            )}
            onPress={() => setOpenId(draft.id)}
          >
            <DraftState draft={draft} />
          </Row>
        ))}
      </RowGroup>
      {open && <DraftSheet draft={open} onClose={() => setOpenId(null)} />}
    </Section>
  );
}

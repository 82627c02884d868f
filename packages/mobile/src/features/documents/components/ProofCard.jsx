import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoViewer } from '../../../components/PhotoViewer';
import {
  ApiImage,
  Card,
  IconCircle,
  Row,
  StatusPill,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatDaysAgo, joinFacts } from '../../../lib/format';
import { PDF_TYPE } from '../pdf';
import { PdfProof } from './PdfProof';

const TONES = { pending: 'waiting', approved: 'good', rejected: 'problem' };

function PhotoProof({ path, label }) {
  const { t } = useTranslation('documents');
  const [isEnlarged, setEnlarged] = useState(false);
  const photo = { path, label, cache: false };
  return (
    <>
      <Touchable aria-label={t('enlarge')} onPress={() => setEnlarged(true)}>
        <ApiImage {...photo} fit="contain" className="h-60 rounded-field bg-page" />
        <View className="absolute bottom-2 right-2">
          <IconCircle icon={Maximize2} />
        </View>
      </Touchable>
      {isEnlarged && <PhotoViewer photos={[photo]} onClose={() => setEnlarged(false)} />}
    </>
  );
}

/** A proof that unfolds to show its file. Given a `decision` to make, it is always unfolded. */
export function ProofCard({ proof, decision }) {
  const { t } = useTranslation('documents');
  const [isUnfolded, setUnfolded] = useState(false);
  const { type, status, reason, filePath, contentType, createdAt } = proof;
  const [Viewer, icon] = contentType === PDF_TYPE ? [PdfProof, FileText] : [PhotoProof, FileImage];
  const title = t(`proofOf.${type}`);
  const folding = filePath &&
    !decision && {
      'aria-expanded': isUnfolded,
      mark: isUnfolded ? ChevronUp : ChevronDown,
      onPress: () => setUnfolded(!isUnfolded),
    };
  // A proof whose membership ended before the decision is waiting for nothing.
  const hasStatus = Boolean(filePath) || status !== 'pending';

  return (
    <Card flush>
      <Row
        icon={icon}
        title={title}
        detail={joinFacts(
          t('sent', { when: formatDaysAgo(createdAt) }),
          !filePath && t('fileDeleted'),
        )}
        {...folding}
      >
        {hasStatus && !decision && (
          <>
            <StatusPill tone={TONES[status]} label={t(`status.${status}`)} />
            {reason ? <Text>{reason}</Text> : null}
          </>
        )}
      </Row>
      {filePath && (isUnfolded || decision) ? (
        <View className="gap-3 px-4 pb-4">
          <Viewer path={filePath} label={title} />
          {decision}
        </View>
      ) : null}
    </Card>
  );
}

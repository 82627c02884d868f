import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../src/components/MembersOnly';
import { OwnDocuments } from '../../src/features/documents/components/OwnDocuments';

export default function ResidenceDocuments() {
  const { t } = useTranslation();
  return (
    <MembersOnly back title={t('places.documents')}>
      <OwnDocuments />
    </MembersOnly>
  );
}

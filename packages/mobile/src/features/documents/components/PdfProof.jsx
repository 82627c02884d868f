import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { previewPdf } from '../../../lib/device-files';
import { fetchBytes } from '../../../lib/transfers';

export function PdfProof({ path }) {
  const { t } = useTranslation('documents');
  const open = async () => previewPdf(await fetchBytes(path));
  return <Button variant="soft" icon={FileText} label={t('openPdf')} onPress={open} />;
}

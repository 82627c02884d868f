import { printAsync } from 'expo-print';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { asDataUrl } from '../../../lib/data-url';
import { fetchPdf } from '../pdf';

// The system's print preview shows a PDF from memory. Any other viewer would need a file, and
// could keep it.
async function preview(path) {
  try {
    await printAsync({ uri: await asDataUrl(await fetchPdf(path)) });
  } catch (error) {
    // iOS reports a preview that is closed unprinted as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export function PdfProof({ path }) {
  const { t } = useTranslation('documents');
  return (
    <Button variant="soft" icon={FileText} label={t('openPdf')} onPress={() => preview(path)} />
  );
}

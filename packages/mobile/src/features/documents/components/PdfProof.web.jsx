import FileText from 'lucide-react-native/icons/file-text';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Skeleton } from '../../../components/ui';
import { downloadPdfProof, useProofBlob } from '../api';

function PdfFrame({ path, label }) {
  const query = useProofBlob(path);
  const show = useCallback(
    (frame) => {
      const address = URL.createObjectURL(query.data);
      frame.src = `${address}#navpanes=0&view=FitH`;
      return () => URL.revokeObjectURL(address);
    },
    [query.data],
  );

  return (
    <QueryView query={query} skeleton={<Skeleton rows={1} />}>
      {() => (
        <iframe
          ref={show}
          title={label}
          className="aspect-[8/7] max-h-[60vh] w-full rounded-field"
        />
      )}
    </QueryView>
  );
}

/** The PDF in the browser's own viewer. A browser that has none can only download it. */
export function PdfProof({ path, label }) {
  const { t } = useTranslation('documents');
  if (navigator.pdfViewerEnabled) return <PdfFrame path={path} label={label} />;
  return (
    <Button
      variant="soft"
      icon={FileText}
      label={t('downloadPdf')}
      onPress={() => downloadPdfProof(path, label)}
    />
  );
}

import { MAX_STATEMENT_BYTES } from '@ograda/shared/limits';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Row, RowGroup, Screen } from '../../../components/ui';
import { forgetFile } from '../../../lib/device-files';
import { chooseFile } from '../../../lib/pickers';
import { toastError } from '../../../lib/toast';
import { StatementCredits } from './StatementCredits';

const ADVICE = { formats: Landmark, once: CheckCheck, privacy: ShieldCheck };

export function BankStatement({ associationId }) {
  const { t } = useTranslation('statements');
  const [file, setFile] = useState(null);
  useEffect(() => () => void (file && forgetFile(file.uri)), [file]);

  const choose = () =>
    chooseFile({ maxBytes: MAX_STATEMENT_BYTES }).then(
      (chosen) => chosen && setFile(chosen),
      toastError,
    );

  const heading = { label: t('places.admin'), title: t('title'), back: '/admin/billing' };
  if (file) {
    return (
      <StatementCredits
        key={file.uri}
        heading={heading}
        statement={{ associationId, file }}
        onChooseFile={choose}
      />
    );
  }
  return (
    <Screen {...heading} refresh={false}>
      <EmptyState icon={FileSpreadsheet} title={t('start.title')} text={t('start.text')}>
        <Button label={t('start.choose')} onPress={choose} />
      </EmptyState>
      <RowGroup>
        {Object.entries(ADVICE).map(([key, icon]) => (
          <Row key={key} icon={icon} title={t(`start.${key}`)} detail={t(`start.${key}Text`)} />
        ))}
      </RowGroup>
    </Screen>
  );
}

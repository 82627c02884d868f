import { useTranslation } from 'react-i18next';
import { RowGroup, Screen } from '../../src/components/ui';
import {
  DownloadRow,
  EraseRow,
  OtherDevicesRow,
} from '../../src/features/account/components/AccountRows';

export default function OwnData() {
  const { t } = useTranslation('account');
  return (
    <Screen label={t('places.settings')} title={t('title')} back="/settings" refresh={false}>
      <RowGroup>
        <DownloadRow />
        <OtherDevicesRow />
      </RowGroup>
      <RowGroup>
        <EraseRow />
      </RowGroup>
    </Screen>
  );
}

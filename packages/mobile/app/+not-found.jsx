import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../src/components/ui';

export default function UnknownLink() {
  const { t } = useTranslation();
  return (
    <Screen back title={t('states.unknownLink')} refresh={false}>
      <ErrorState error={{ status: 404, code: 'unknown_link' }} />
    </Screen>
  );
}

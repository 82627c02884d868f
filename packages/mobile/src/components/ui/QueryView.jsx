import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isWithheld } from '../../lib/errors';
import { EmptyState, ErrorState, Skeleton } from './States';

/** What was cached stays on show through any failure but a refusal. */
export const hasAnswer = ({ data, error }) => data !== undefined && !isWithheld(error);

/** Draws `children(data)`, or else the query's skeleton, error or offline state. */
export function QueryView({ query, skeleton = <Skeleton />, children }) {
  const { t } = useTranslation();

  if (hasAnswer(query)) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('states.noConnection')}
        text={t('states.notSaved')}
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { explainError, isWithheld } from '../../lib/errors';
import { Button } from './Button';
import { Card, RowGroup } from './Card';
import { IconCircle } from './Icon';
import { Text } from './Text';

/** Says why there is nothing here. Its children are the buttons for the first step. */
export function EmptyState({ icon, tone = 'accent', title, text, children }) {
  return (
    <Card flush className="items-center gap-4 px-5 py-8">
      {icon && <IconCircle large icon={icon} tone={tone} />}
      <View className="w-full max-w-sm gap-1.5">
        <Text variant="heading" role="heading" aria-level={2} className="text-center">
          {title}
        </Text>
        {text ? (
          <Text tone="muted" className="text-center">
            {text}
          </Text>
        ) : null}
      </View>
      {children ? <View className="w-full max-w-sm gap-2 pt-1">{children}</View> : null}
    </Card>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();

  if (isWithheld(error)) {
    const [icon, title] =
      error.status === 403 ? [Lock, t('states.notAllowed')] : [SearchX, t('states.notFound')];
    const text = error.code === 'not_allowed' ? t('states.askAdmin') : explainError(error);
    return (
      <EmptyState icon={icon} tone="neutral" title={title} text={text}>
        <Button variant="soft" label={t('goHome')} href="/" via="dismissTo" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="problem"
      title={t('states.failed')}
      text={explainError(error)}
    >
      {onRetry && <Button variant="soft" label={t('tryAgain')} onPress={onRetry} />}
    </EmptyState>
  );
}

export function Skeleton({ rows = 3 }) {
  const { t } = useTranslation();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 p-4">
          <View className="h-11 w-11 rounded-full bg-sunken" />
          <View className="flex-1 gap-2">
            <View className={`h-4 rounded-full bg-sunken ${index % 2 ? 'w-1/2' : 'w-2/3'}`} />
            <View className="h-3 w-1/3 rounded-full bg-sunken" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

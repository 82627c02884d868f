import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '../../../components/ui';
import { reportCrash } from '../../../lib/crash-reports';

export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  useEffect(() => void reportCrash(error), [error]);

  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-4">
      <View className="w-full max-w-sheet">
        <EmptyState
          icon={TriangleAlert}
          tone="problem"
          title={t('states.crashed')}
          text={t('states.crashedText')}
        >
          <Button label={t('tryAgain')} onPress={retry} />
        </EmptyState>
      </View>
    </View>
  );
}

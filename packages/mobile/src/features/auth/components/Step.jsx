import { View } from 'react-native';
import { Brand, Screen, Text } from '../../../components/ui';
import { LanguageButton } from '../../settings/components/Language';

/** The frame that the steps of signing in share. */
export function Step({ title, lead, text, children }) {
  const header = (
    <View className="w-full max-w-sheet flex-row items-center justify-between self-center pl-1">
      <Brand />
      <LanguageButton />
    </View>
  );
  return (
    <Screen title={title} header={header} refresh={false}>
      <View className="w-full max-w-sheet grow gap-4 self-center pt-6">
        <View className="px-1">
          <Text variant="headline" role="heading" aria-level={1}>
            {title}
          </Text>
          {lead && <Text variant="lead">{lead}</Text>}
          {text && (
            <Text tone="muted" className="pt-2">
              {text}
            </Text>
          )}
        </View>
        {children}
      </View>
    </Screen>
  );
}

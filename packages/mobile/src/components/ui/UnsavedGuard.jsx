import { useFocusEffect, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback } from 'react';
import { guardPage } from '../../lib/page';
import { hasJustSaved } from '../../lib/writes';
import { askToDiscard } from './Confirmation';

/** While this is drawn, every way out of its screen asks first. */
export function UnsavedGuard() {
  const navigation = useNavigation();
  const path = usePathname();

  usePreventRemove(true, async ({ data }) => {
    if (hasJustSaved() || (await askToDiscard())) navigation.dispatch(data.action);
  });
  useFocusEffect(useCallback(() => guardPage(path, askToDiscard), [path]));

  return null;
}

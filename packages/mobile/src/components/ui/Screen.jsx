import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setPageTitle } from '../../lib/page';
import { useIsWide } from '../../theme';
import { Footer } from './Footer';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader } from './ScreenHeader';
import { UnsavedGuard } from './UnsavedGuard';
import { useKeyboardOpen } from './use-keyboard';
import { useRefreshControl } from './use-refresh';

export const GUTTER = 16;

/** How much of a screen's foot the floating tab bar covers. */
export const TabBarSpace = createContext(0);

/** The room that a screen's own list must leave after its last row. */
export const ListEndSpace = createContext(GUTTER);

/**
 * The frame of every screen.
 *
 * @param {object} props
 * @param {string} props.title With `label` over it and `actions` beside it, unless `header` is given.
 * @param {true | string | Function} [props.back] A string is where to go with nothing behind.
 * @param {boolean} [props.dirty] Asks before the screen is left.
 * @param {React.ReactNode} [props.footer] Stays in view, above the keyboard and the tab bar.
 * @param {boolean} [props.scroll] False when the child is a list that scrolls by itself.
 * @param {boolean} [props.refresh] False for a form, which has nothing to pull for.
 * @param {boolean} [props.wide] Takes a laptop's full width, for a table.
 * @param {string} [props.step] Names the part of a form that is on show. Each starts at its top.
 */
export function Screen({
  header,
  footer,
  scroll = true,
  refresh = true,
  wide,
  dirty,
  step,
  children,
  ...heading
}) {
  const insets = useSafeAreaInsets();
  const tabBarSpace = useContext(TabBarSpace);
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const keyboardOpen = useKeyboardOpen();
  const refreshControl = useRefreshControl();

  useEffect(() => {
    if (isFocused) setPageTitle(heading.title);
  }, [isFocused, heading.title]);

  const column = `w-full self-center ${isWide ? 'px-7' : 'px-4'} ${wide ? 'max-w-table' : 'max-w-page'}`;
  const footSpace = (keyboardOpen ? 0 : tabBarSpace || insets.bottom) + GUTTER;
  const endSpace = footer ? GUTTER : footSpace;

  return (
    // A browser would let the keyboard reach a tab that lies behind the one on show.
    <View role="main" className={`flex-1 bg-page ${isFocused ? '' : 'web:invisible'}`}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {isFocused && <OfflineBar />}
        <View className={`${column} pb-2 ${isWide ? 'pt-6' : 'pt-4'}`}>
          {header ?? <ScreenHeader {...heading} />}
        </View>
        {scroll ? (
          <ScrollView
            key={step}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh ? refreshControl : undefined}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: endSpace }}
          >
            <View className={`${column} grow gap-3 pt-1`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`${column} flex-1 gap-3`}>
            <ListEndSpace value={endSpace}>{children}</ListEndSpace>
          </View>
        )}
        {footer && (
          <Footer style={{ paddingBottom: footSpace }} className={`${column} pt-2`}>
            {footer}
          </Footer>
        )}
      </KeyboardAvoidingView>
      {dirty ? <UnsavedGuard /> : null}
    </View>
  );
}

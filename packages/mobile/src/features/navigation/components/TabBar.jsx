import { usePathname, useSegments } from 'expo-router';
import { useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DoubleTapShield, TabBarSpace } from '../../../components/ui';
import { useColors, useIsWide } from '../../../theme';
import { placeAt, TAB_PLACES, wayToTabs } from '../places';
import { PlaceLink } from './PlaceLink';

const BAR_HEIGHT = 66;
const TAB_TEXT = {
  variant: 'tab',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  allowFontScaling: false,
};

/** What scrolls under the bar fades out, so that no scraps of text show around it. */
function Fade({ height }) {
  const { page } = useColors();
  const id = useId();
  return (
    <View aria-hidden style={{ height }} className="pointer-events-none absolute bottom-0 w-full">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0} />
            <Stop offset="0.6" stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

function TabBar({ bottom }) {
  const colors = useColors();
  const current = placeAt(usePathname(), TAB_PLACES);
  const via = wayToTabs(useSegments());

  return (
    <View style={{ bottom }} className="absolute w-full max-w-sheet self-center px-1.5 phone:px-4">
      <View
        role="navigation"
        style={{ height: BAR_HEIGHT, boxShadow: `0 6px 24px ${colors.shadow}` }}
        className="flex-row rounded-full border border-sunken bg-card p-1 phone:p-1.5"
      >
        {TAB_PLACES.map((place) => (
          <PlaceLink
            key={place.href}
            place={place}
            isCurrent={place === current}
            via={via}
            iconSize={21}
            text={TAB_TEXT}
            className={`min-w-11 shrink grow justify-center gap-0.5 ${place === current ? 'px-1.5 phone:px-0' : ''}`}
          />
        ))}
        <DoubleTapShield />
      </View>
    </View>
  );
}

/** Floats the tab bar over a navigator's screens, where there is no sidebar. */
export function UnderTabBar({ children }) {
  const isWide = useIsWide();
  const bottom = Math.max(useSafeAreaInsets().bottom, 12);
  return (
    <View className="flex-1">
      <TabBarSpace value={isWide ? 0 : bottom + BAR_HEIGHT}>{children}</TabBarSpace>
      {!isWide && <Fade height={bottom + BAR_HEIGHT + 12} />}
      {!isWide && <TabBar bottom={bottom} />}
    </View>
  );
}

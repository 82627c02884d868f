import { usePathname, useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand, Card, Text } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { AssociationPicker } from '../../home/components/AssociationPicker';
import { Bell } from '../../notifications/components/Bell';
import { ADMIN_PLACES, placeAt, TAB_PLACES, wayToTabs } from '../places';
import { PlaceLink } from './PlaceLink';

function Links({ label, places, current, via }) {
  return (
    <View role="group" aria-label={label}>
      {label && (
        <Text variant="label" className="px-3.5 pb-2">
          {label}
        </Text>
      )}
      {places.map((place) => (
        <PlaceLink
          key={place.href}
          place={place}
          isCurrent={place === current}
          via={via}
          text={{ className: 'shrink' }}
          className={`min-h-11 flex-row gap-3 px-3.5 ${place === current ? '' : 'web:hover:bg-page'}`}
        />
      ))}
    </View>
  );
}

export function Sidebar() {
  const { t } = useTranslation();
  const { top, left } = useSafeAreaInsets();
  const { membership, view } = useMembership();
  const showsAdmin = view === 'admin';
  const segments = useSegments();
  const via = wayToTabs(segments);

  // A ticket or a pass belongs to the list that it was opened from.
  const here = placeAt(usePathname(), [...TAB_PLACES, ...ADMIN_PLACES]);
  const [current, setCurrent] = useState(here);
  const isPlace = segments.includes('(tabs)') || segments.includes('admin');
  if (isPlace && here !== current) setCurrent(here);

  return (
    <Card flush role="navigation" style={{ paddingTop: top, paddingLeft: left, borderRadius: 0 }}>
      <ScrollView contentContainerClassName="w-64 gap-4 px-3.5 py-5">
        <View className="flex-row items-center justify-between pl-2.5">
          <Brand />
          <Bell />
        </View>
        {membership && <AssociationPicker compact />}
        {showsAdmin && <Links label={t('places.admin')} places={ADMIN_PLACES} current={current} />}
        <Links
          label={showsAdmin ? t('places.myHome') : undefined}
          places={TAB_PLACES}
          current={current}
          via={via}
        />
      </ScrollView>
    </Card>
  );
}

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { MembershipProvider } from '../../../contexts/Membership';
import { followChanges } from '../../../lib/live-updates';
import { queryClient } from '../../../lib/query-client';
import { savedCacheFor } from '../../../lib/saved-cache';
import { useIsWide } from '../../../theme';
import { PurchaseDelivery } from '../../billing/components/PurchaseDelivery';
import { PushDelivery } from '../../notifications/components/PushDelivery';
import { useLocaleOnAccount } from '../../settings/api';
import { DraftSender } from '../../tickets/components/DraftSender';
import { Sidebar } from './Sidebar';

/** All that lasts as long as a session: its cache, live updates, memberships and the sidebar. */
export function SignedIn({ session: { token, user }, children }) {
  const isWide = useIsWide();
  const savedCache = useMemo(() => savedCacheFor(user.id), [user.id]);

  useEffect(() => followChanges(token), [token]);
  useLocaleOnAccount(user);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedCache}>
      <MembershipProvider userId={user.id}>
        <View className="flex-1 flex-row">
          {isWide && <Sidebar />}
          <View className="flex-1">{children}</View>
        </View>
        <DraftSender userId={user.id} />
        <PushDelivery />
        <PurchaseDelivery />
      </MembershipProvider>
    </PersistQueryClientProvider>
  );
}

import { Redirect, Stack, usePathname } from 'expo-router';
import { useState } from 'react';
import { SignedIn } from '../../src/features/navigation/components/SignedIn';
import { useSession } from '../../src/lib/session';

export default function SignedInLayout() {
  const session = useSession();
  const isSignedIn = Boolean(session?.user.name);
  const path = usePathname();
  // A link that was opened signed out comes back after sign-in. Where someone signed out does not.
  const [params] = useState(isSignedIn || path === '/' ? {} : { next: path });

  if (!isSignedIn) return <Redirect href={{ pathname: '/sign-in', params }} />;
  return (
    <SignedIn key={session.user.id} session={session}>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedIn>
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CodeStep } from '../../src/features/auth/components/CodeStep';
import { EmailStep } from '../../src/features/auth/components/EmailStep';
import { ProfileStep } from '../../src/features/auth/components/ProfileStep';
import { useUser } from '../../src/lib/session';

const OWN_PATH = /^\/\w/;

export default function SignInSteps() {
  const { next } = useLocalSearchParams();
  const user = useUser();
  const [{ email, sent }, setRequest] = useState({ email: '', sent: false });
  const startOver = () => setRequest({ email, sent: false });

  if (user?.name) return <Redirect href={OWN_PATH.test(next) ? String(next) : '/'} />;
  if (user) return <ProfileStep user={user} onLeave={startOver} />;
  if (sent) return <CodeStep email={email} onBack={startOver} />;
  return <EmailStep email={email} onSent={(to) => setRequest({ email: to, sent: true })} />;
}

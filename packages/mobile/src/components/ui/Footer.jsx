import { useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from '../../lib/store';

const DOUBLE_TAP_MS = 400;

const footersGone = createStore(0);

/** The buttons at the foot of a screen or a sheet. */
export function Footer({ className, ...props }) {
  useLayoutEffect(() => () => footersGone.set(footersGone.get() + 1), []);
  return <View className={`gap-2 ${className}`} {...props} />;
}

/** Covers its parent for a moment after a footer has gone, to catch the rest of a double tap. */
export function DoubleTapShield() {
  const gone = useStore(footersGone);
  const [waitedOut, setWaitedOut] = useState(gone);

  useEffect(() => {
    if (gone === waitedOut) return undefined;
    const timer = setTimeout(() => setWaitedOut(gone), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [gone, waitedOut]);

  return gone !== waitedOut && <View collapsable={false} className="absolute inset-0" />;
}

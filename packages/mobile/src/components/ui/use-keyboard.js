import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells of the keyboard only once it has moved.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const watches = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setOpen(false)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  return open;
}

import { useRef, useState } from 'react';
import { toastError } from '../../lib/toast';

/** While a promise from `onPress` is open, further presses do nothing. Its failure is shown. */
export function usePress(onPress) {
  const running = useRef(false);
  const [working, setWorking] = useState(false);

  async function press() {
    if (running.current) return;
    const work = onPress?.();
    if (!work?.then) return;
    running.current = true;
    setWorking(true);
    await work.catch((error) => toastError(error, press));
    running.current = false;
    setWorking(false);
  }
  return [press, working];
}

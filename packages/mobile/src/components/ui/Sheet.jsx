import { askToDiscard } from './Confirmation';
import { Overlays } from './Overlays';
import { SheetFrame } from './SheetFrame';
import { UnsavedGuard } from './UnsavedGuard';

/**
 * A short form or menu, open for as long as it is rendered. `footer` stays above the keyboard.
 * While `dirty`, it asks before closing.
 */
export function Sheet({ dirty, onClose, ...props }) {
  async function close() {
    if (!dirty || (await askToDiscard())) onClose();
  }
  return (
    <>
      <SheetFrame onClose={close} overlays={<Overlays />} {...props} />
      {dirty ? <UnsavedGuard /> : null}
    </>
  );
}

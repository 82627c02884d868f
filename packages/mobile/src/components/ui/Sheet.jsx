import { askToDiscard, ConfirmationHost } from './Confirmation';
import { SheetFrame } from './SheetFrame';
import { Toasts } from './Toasts';
import { UnsavedGuard } from './UnsavedGuard';

/** Toasts and confirmations. A Modal covers those of the screen, so each sheet has its own. */
export function Overlays() {
  return (
    <>
      <Toasts />
      <ConfirmationHost />
    </>
  );
}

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

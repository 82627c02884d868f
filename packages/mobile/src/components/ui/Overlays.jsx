import { ConfirmationHost } from './Confirmation';
import { Toasts } from './Toasts';

/** Toasts and confirmations. A Modal covers those of the screen, so each sheet has its own. */
export function Overlays() {
  return (
    <>
      <Toasts />
      <ConfirmationHost />
    </>
  );
}

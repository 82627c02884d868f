import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { reportCrash } from './crash-reports';
import { AppError, explainError, isTemporary } from './errors';

let showing = null;

function present(toast) {
  showing = toast;
  AccessibilityInfo.announceForAccessibility(toast.text);
  Toast.show({
    type: 'message',
    props: toast,
    visibilityTime: toast.problem ? 10_000 : 3500,
    onHide: () => (showing = null),
  });
  return () => showing === toast && Toast.hide();
}

/** Says that something was done. */
export const toastDone = (text) => present({ text });

/** Says what went wrong, with Retry where that may help. Returns a function that hides it. */
export function toastError(error, retry) {
  if (!(error instanceof AppError)) reportCrash(error);
  return present({ text: explainError(error), problem: true, retry: isTemporary(error) && retry });
}

/** A toast shown over a sheet would close with it, so the screen under it takes it over. */
export function handToastDown() {
  if (showing?.retry) showing = null;
  if (showing) present(showing);
}

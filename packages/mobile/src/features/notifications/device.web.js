let tapListener = null;

// A phone's browser shows notifications only from a service worker.
const isSupported = () => 'Notification' in window && !/Android|iPhone/.test(navigator.userAgent);

export async function readPermission() {
  if (!isSupported()) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const promptForPermission = () => Notification.requestPermission();

export async function showOnDevice(notification) {
  const shown = new Notification(notification.title, {
    body: notification.text,
    tag: notification.id,
  });
  shown.onclick = () => {
    window.focus();
    shown.close();
    tapListener?.(notification);
  };
}

export function onNotificationTap(listener) {
  tapListener = listener;
  return () => (tapListener = null);
}

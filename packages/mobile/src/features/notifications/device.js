import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../lib/i18n';
import { onSessionEnd } from '../../lib/session';

const CHANNEL = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onSessionEnd(() => Notifications.dismissAllNotificationsAsync());

/** 'granted', 'denied', or 'undetermined' while the prompt can still be shown. */
export async function readPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// Android 13 shows its prompt only once a channel exists.
async function openChannel() {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL };
}

export async function promptForPermission() {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

export async function showOnDevice({ id, kind, refId, associationId, title, text }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body: text, data: { id, kind, refId, associationId } },
    trigger: await openChannel(),
  });
}

/** Calls back with each notification that is tapped, the one that started the app included. */
export function onNotificationTap(listener) {
  function open(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  open(Notifications.getLastNotificationResponse());
  const watch = Notifications.addNotificationResponseReceivedListener(open);
  return () => watch.remove();
}

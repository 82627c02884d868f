import * as Sentry from '@sentry/react-native';
import { SENTRY_DSN } from './settings';

export function startCrashReports() {
  if (!SENTRY_DSN) return;
  Sentry.init({
    dsn: SENTRY_DSN,
    sendDefaultPii: false,
    // Addresses, console lines and tapped labels hold plates, names and codes.
    maxBreadcrumbs: 0,
    beforeSend: ({ request, breadcrumbs, user, transaction, ...event }) => event,
  });
}

export const reportCrash = (error) => Sentry.captureException(error);

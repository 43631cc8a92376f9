import * as Sentry from '@sentry/react-native';
import { noop } from 'es-toolkit/function/noop';
import { Platform } from 'react-native';

import { version } from '../../../package.json';
import { redactEvent } from './crashReportingRedaction';

/** Reports uncaught errors from now on, and returns the function that reports a caught one. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return noop;

  Sentry.init({
    dsn,
    release: `twinrail@${version}`,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // The native SDKs bypass `beforeSend`, and send messages, URLs and an installation ID.
    enableNative: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    beforeSend: redactEvent,
  });

  return (error) => {
    Sentry.captureException(error);
  };
}

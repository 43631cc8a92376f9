import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit/object/pick';

const BUNDLE_FILENAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

/**
 * The SDK can parse a line of a multi-line message as a frame, so only positions in the bundle are
 * kept. Sentry restores the function names from the source map.
 */
function redactFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(
      ({ filename = '', lineno }) => BUNDLE_FILENAMES.includes(filename) && lineno !== undefined,
    )
    .map((frame) => pick(frame, ['filename', 'lineno', 'colno', 'in_app']));
}

/** Omits `value`, the error's message, which can quote a station, a URL or a stored record. */
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled', 'synthetic']),
    stacktrace: stacktrace?.frames && { frames: redactFrames(stacktrace.frames) },
  };
}

/** Copies an allow-list of fields, so that a field added by a later SDK is not sent either. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: event.contexts?.os && { os: pick(event.contexts.os, ['name', 'version']) },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

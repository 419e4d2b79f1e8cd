import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '../types/adapters';

/** An error message can quote any value, so only the class and the stack frames are kept. */
function scrubEvent(event: Event): void {
  for (const error of event.errors) {
    // The lines of a multi-line message can be parsed as frames.
    error.stacktrace = error.stacktrace.filter(
      ({ file }) => file && !error.errorMessage.includes(file),
    );
    error.errorMessage = '';
  }
}

/** Reports nothing when `apiKey` is missing. */
export function createBugsnagReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined };

  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs hold request URLs and console output; metadata holds rejected values.
    enabledBreadcrumbTypes: [],
    redactedKeys: [/./],
    onError: scrubEvent,
    logger: null,
  });
  return { reportError: (error) => client.notify(error instanceof Error ? error : new Error()) };
}

import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '../types';

const disabledCrashReporter: CrashReporter = {
    reportError: () => undefined,
    recordFailedRequest: () => undefined,
};

/** An error message can quote a paper, a question or a URL, so only class and stack are sent. */
const removeErrorMessages = (event: Event): void => {
    for (const error of event.errors) {
        // The stack parser mistakes some lines of a multi-line message for frames.
        error.stacktrace = error.stacktrace.filter(
            (frame) => frame.lineNumber !== undefined && !error.errorMessage.includes(frame.file),
        );
        error.errorMessage = '[REDACTED]';
    }
};

/** Reports unhandled errors to Bugsnag. Without `apiKey`, nothing is reported. */
export const createCrashReporter = (apiKey: string | undefined): CrashReporter => {
    if (!apiKey) {
        return disabledCrashReporter;
    }
    const client = Bugsnag.createClient({
        apiKey,
        autoTrackSessions: false,
        logger: null,
        // The automatic breadcrumbs record console text and full URLs.
        enabledBreadcrumbTypes: [],
        redactedKeys: [/./],
        onError: removeErrorMessages,
    });
    return {
        reportError: (error) => client.notify(error),
        recordFailedRequest: ({ method, routeTemplate, status }) =>
            client.leaveBreadcrumb(
                `${method} ${routeTemplate} ${status ?? 'no response'}`,
                {},
                'request',
            ),
    };
};

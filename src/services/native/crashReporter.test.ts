import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from './crashReporter';

const mockSentReports: ((report: string) => void)[] = [];

// Only the transport is replaced: the report is built and serialized by Bugsnag itself.
jest.mock('@bugsnag/delivery-expo', () => (client: { _config: { redactedKeys: unknown } }) => ({
    sendEvent: (payload: unknown) => {
        const { event: serializeEvent } = jest.requireActual('@bugsnag/core/lib/json-payload');
        mockSentReports.shift()?.(serializeEvent(payload, client._config.redactedKeys));
    },
}));

const PRIVATE_VALUES = {
    documentText: 'Recall rose by 21% after a nap',
    question: 'Do naps improve recall?',
    title: 'Unpublished sleep manuscript',
    address: 'ada@example.org',
    token: 'eyJhbGciOiJIUzI1NiJ9.secret',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(' ');

const crashReporter = createCrashReporter('0123456789abcdef0123456789abcdef');

const captureReport = (causeReport: () => void) =>
    new Promise<string>((resolve) => {
        mockSentReports.push(resolve);
        causeReport();
    });

const findPrivateValues = (report: string) =>
    Object.values(PRIVATE_VALUES).filter((value) => report.includes(value));

test('does not start Bugsnag without a key', () => {
    const createClient = jest.spyOn(Bugsnag, 'createClient');

    createCrashReporter(undefined).reportError(new Error());

    expect(createClient).not.toHaveBeenCalled();
});

test("sends an error's class and stack", async () => {
    const report = await captureReport(() => crashReporter.reportError(new RangeError('page=0')));

    const [exception] = JSON.parse(report).events[0].exceptions;
    expect(exception.errorClass).toBe('RangeError');
    expect(exception.stacktrace[0].file).toContain('crashReporter.test.ts');
});

test('sends a failed request as a breadcrumb', async () => {
    crashReporter.recordFailedRequest({
        method: 'GET',
        routeTemplate: '/documents/{id}',
        status: 500,
    });

    const report = await captureReport(() => crashReporter.reportError(new Error()));

    expect(JSON.parse(report).events[0].breadcrumbs).toEqual([
        expect.objectContaining({ type: 'request', name: 'GET /documents/{id} 500' }),
    ]);
});

test.each([
    ['message', () => new Error(PRIVATE_TEXT)],
    [
        'message that resembles a stack',
        () => new Error(`Invalid text:\n    at ${PRIVATE_TEXT} 10:30`),
    ],
    ['cause', () => new Error('Request failed', { cause: new Error(PRIVATE_TEXT) })],
    ['cause that is not an Error', () => new Error('Request failed', { cause: PRIVATE_VALUES })],
    ['properties', () => Object.assign(new Error('Request failed'), { config: PRIVATE_VALUES })],
])("sends no private value from an error's %s", async (_name, createError) => {
    const report = await captureReport(() => crashReporter.reportError(createError()));

    expect(findPrivateValues(report)).toEqual([]);
});

test('sends no private value from the console', async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const reporter = createCrashReporter('0123456789abcdef0123456789abcdef');
    console.warn(PRIVATE_TEXT);

    const report = await captureReport(() => reporter.reportError(new Error()));

    consoleWarn.mockRestore();
    expect(findPrivateValues(report)).toEqual([]);
});

test('reports an unhandled error without its private values', async () => {
    ErrorUtils.setGlobalHandler(jest.fn());
    createCrashReporter('0123456789abcdef0123456789abcdef');

    const report = await captureReport(() =>
        ErrorUtils.getGlobalHandler()(new Error(PRIVATE_TEXT), true),
    );

    expect(JSON.parse(report).events[0].unhandled).toBe(true);
    expect(findPrivateValues(report)).toEqual([]);
});

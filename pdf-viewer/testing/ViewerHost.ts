import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import type { Destination, ViewerCommand, ViewerEvent } from '../protocol';

const VIEWER_URL = pathToFileURL(path.join(__dirname, '../../assets/generated/pdf-viewer.html'));

type EventOfType<Type> = Extract<ViewerEvent, { type: Type }>;

interface OpenOptions {
    destination?: Destination;
    isMotionReduced?: boolean;
}

/** Plays the app's side of the protocol against the built page, loaded from file:// as on a phone. */
export class ViewerHost {
    private readonly events: ViewerEvent[] = [];
    private readonly listeners = new Set<() => void>();

    private constructor(
        private readonly page: Page,
        private readonly pdf: Buffer,
    ) {}

    /** Resolves after the `opened` or `openFailed` event. */
    static async open(page: Page, pdf: Buffer, options: OpenOptions = {}): Promise<ViewerHost> {
        const { destination = { kind: 'page', page: 1 }, isMotionReduced = false } = options;
        const host = new ViewerHost(page, pdf);
        await page.exposeFunction('postToHost', (message: string) => host.receiveEvent(message));
        await page.addInitScript(
            'window.ReactNativeWebView = { postMessage: (message) => postToHost(message) }',
        );
        await page.goto(VIEWER_URL.href);
        await host.sendCommands(
            {
                type: 'setAppearance',
                appearance: { colorScheme: 'light', isMotionReduced, linkLabel: 'Link' },
            },
            { type: 'open', fileSize: pdf.length, destination },
        );
        await Promise.race([host.waitForEvent('opened'), host.waitForEvent('openFailed')]);
        return host;
    }

    async sendCommands(...commands: ViewerCommand[]): Promise<void> {
        await this.page.evaluate(
            (messages) =>
                messages.forEach((data) =>
                    window.dispatchEvent(new MessageEvent('message', { data })),
                ),
            commands.map((command) => JSON.stringify(command)),
        );
    }

    listEvents<Type extends ViewerEvent['type']>(type: Type): EventOfType<Type>[] {
        return this.events.filter((event): event is EventOfType<Type> => event.type === type);
    }

    countRequestedBytes(): number {
        return this.listEvents('rangesRequested')
            .flatMap(({ ranges }) => ranges)
            .reduce((sum, { begin, end }) => sum + end - begin, 0);
    }

    getLastEvent<Type extends ViewerEvent['type']>(type: Type): EventOfType<Type> | undefined {
        return this.listEvents(type).at(-1);
    }

    /** Resolves to the latest event of `type`, as soon as there is one. */
    waitForEvent<Type extends ViewerEvent['type']>(type: Type): Promise<EventOfType<Type>> {
        return new Promise((resolve) => {
            const checkEvents = (): void => {
                const event = this.getLastEvent(type);
                if (event) {
                    this.listeners.delete(checkEvents);
                    resolve(event);
                }
            };
            this.listeners.add(checkEvents);
            checkEvents();
        });
    }

    private receiveEvent(message: string): void {
        const event = JSON.parse(message) as ViewerEvent;
        this.events.push(event);
        this.listeners.forEach((listener) => listener());
        if (event.type === 'rangesRequested') {
            const parts = event.ranges.map(({ begin, end }) => this.pdf.subarray(begin, end));
            const base64 = Buffer.concat(parts).toString('base64');
            // The page may close while it still prefetches.
            this.sendCommands({ type: 'provideRanges', requestId: event.requestId, base64 }).catch(
                () => undefined,
            );
        }
    }
}

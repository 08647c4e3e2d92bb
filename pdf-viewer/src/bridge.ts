import type { ViewerCommand, ViewerEvent } from '../protocol';

declare global {
    interface Window {
        ReactNativeWebView: { postMessage(data: string): void };
    }
}

export const sendEvent = (event: ViewerEvent): void =>
    window.ReactNativeWebView.postMessage(JSON.stringify(event));

export const subscribeToCommands = (onCommand: (command: ViewerCommand) => void): void => {
    // iOS dispatches on `window` and Android on `document`; the capture phase receives both.
    window.addEventListener(
        'message',
        (message: MessageEvent<unknown>) => {
            if (typeof message.data === 'string') {
                onCommand(JSON.parse(message.data) as ViewerCommand);
            }
        },
        { capture: true },
    );
};

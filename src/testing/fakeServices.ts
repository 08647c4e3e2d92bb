import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
    AppServices,
    BundledWebViewProps,
    CameraPreviewProps,
    RemoteWebViewProps,
    SharedItem,
    Unsubscribe,
} from '@/src/services/types';

import { createFakeFileStorage } from './fakeFileStorage';

const createEmitter = <Value>() => {
    const listeners = new Set<(value: Value) => void>();
    return {
        subscribe: (listener: (value: Value) => void): Unsubscribe => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emit: (value: Value): void => listeners.forEach((listener) => listener(value)),
    };
};

const createFakeNetwork = () => {
    const emitter = createEmitter<boolean>();
    let isOnline = true;
    return {
        subscribe: (listener: (isOnline: boolean) => void): Unsubscribe => {
            listener(isOnline);
            return emitter.subscribe(listener);
        },
        setOnline: (value: boolean): void => {
            isOnline = value;
            emitter.emit(value);
        },
    };
};

const createFakeSecureStore = () => {
    const items = new Map<string, string>();
    return {
        items,
        getItem: async (key: string) => items.get(key) ?? null,
        setItem: async (key: string, value: string) => void items.set(key, value),
        deleteItem: async (key: string) => void items.delete(key),
    };
};

const FakeCameraPreview = ({ ref, ...props }: CameraPreviewProps) => {
    useImperativeHandle(ref, () => ({ takePhoto: async () => 'camera-photo' }));
    return createElement(View, { ...props, testID: 'camera' });
};

/**
 * Creates in-memory services whose methods are Jest mocks. Tests drive them with
 * `network.setOnline`, `shareIntent.emit`, `notifications.emitDeepLink` and `files.contents`, and
 * drive a web view with `fireEvent(screen.getByLabelText(label), 'message', text)`.
 */
export const createFakeServices = () => {
    const files = createFakeFileStorage();
    const deepLinks = createEmitter<string>();
    const postWebViewMessage = jest.fn<void, [string]>();

    const BundledWebView = ({ ref, ...props }: BundledWebViewProps) => {
        useImperativeHandle(ref, () => ({ postMessage: postWebViewMessage }));
        return createElement(View, props);
    };

    return {
        documentPicker: { pickFiles: jest.fn().mockResolvedValue([]) },
        scanner: {
            requestCameraPermission: jest.fn().mockResolvedValue(true),
            hasCameraPermission: jest.fn().mockResolvedValue(true),
            openSettings: jest.fn().mockResolvedValue(undefined),
            scanPages: jest.fn().mockResolvedValue([]),
        },
        pdfPrinter: {
            printImages: jest.fn((imagePaths: string[], outputPath: string) =>
                files.writeText(outputPath, `%PDF ${imagePaths.join(' ')}`),
            ),
        },
        shareSheet: {
            shareText: jest.fn().mockResolvedValue(undefined),
            shareTextFile: jest.fn().mockResolvedValue(undefined),
            shareFile: jest.fn().mockResolvedValue(undefined),
        },
        answerProgress: {
            show: jest.fn().mockResolvedValue(undefined),
            end: jest.fn().mockResolvedValue(undefined),
            endAll: jest.fn().mockResolvedValue(undefined),
        },
        backgroundTask: { register: jest.fn() },
        billing: {
            getProducts: jest.fn().mockResolvedValue([]),
            purchase: jest.fn(),
            restore: jest.fn().mockResolvedValue([]),
            manage: jest.fn().mockResolvedValue(undefined),
        },
        crashReporter: { reportError: jest.fn(), recordFailedRequest: jest.fn() },
        apiUrl: 'http://api.test',
        files,
        secureStore: createFakeSecureStore(),
        network: createFakeNetwork(),
        shareIntent: createEmitter<SharedItem>(),
        notifications: {
            requestPermission: jest.fn().mockResolvedValue(true),
            show: jest.fn().mockResolvedValue(undefined),
            dismissAll: jest.fn().mockResolvedValue(undefined),
            takeLaunchDeepLink: jest.fn<string | null, []>(() => null),
            subscribeToDeepLinks: deepLinks.subscribe,
            emitDeepLink: deepLinks.emit,
        },
        platformSignIn: {
            providers: [] as AppServices['platformSignIn']['providers'],
            authorize: jest.fn().mockResolvedValue(null),
        },
        BundledWebView,
        postWebViewMessage,
        RemoteWebView: (props: RemoteWebViewProps) => createElement(View, props),
        AuthenticatedImage: () => null,
        CameraPreview: FakeCameraPreview,
        clearImageCache: jest.fn().mockResolvedValue(undefined),
    };
};

export type FakeServices = ReturnType<typeof createFakeServices>;

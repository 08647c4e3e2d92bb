import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
    /** The page receives a `message` event: on `window`, or on `document` on Android. */
    postMessage(message: string): void;
}

/** Fills its parent with a bundled page that cannot navigate, zoom or show a selection menu. */
export interface BundledWebViewProps {
    ref?: Ref<WebViewHandle>;
    /** The imported `.html` asset. */
    asset: number | string;
    accessibilityLabel: string;
    /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
    onMessage: (message: string) => void;
    onError: () => void;
    /** The system ended the page's process. Remount the component to load it again. */
    onProcessTerminated?: () => void;
}

/** Fills its parent with an http(s) page that has no access to the app or its files. */
export interface RemoteWebViewProps {
    url: string;
    accessibilityLabel: string;
    onLoad: () => void;
    onError: () => void;
}

/** Fills its parent with a decorative, top-aligned image. Draws nothing until it has loaded. */
export interface AuthenticatedImageProps {
    url: string;
    headers: Record<string, string>;
    /** Must change when the image does. */
    cacheKey: string;
}

export interface CameraHandle {
    /** Resolves to a temporary image URI for `importFile`. Call only after `onReady`. */
    takePhoto(): Promise<string>;
}

/** Fills its parent with the back camera's picture. Needs the camera permission. */
export interface CameraPreviewProps {
    ref?: Ref<CameraHandle>;
    onReady: () => void;
    onError: () => void;
}

export interface ViewComponents {
    BundledWebView: ComponentType<BundledWebViewProps>;
    RemoteWebView: ComponentType<RemoteWebViewProps>;
    AuthenticatedImage: ComponentType<AuthenticatedImageProps>;
    CameraPreview: ComponentType<CameraPreviewProps>;
    /** Deletes the images that `AuthenticatedImage` has cached. */
    clearImageCache(): Promise<void>;
}

import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { type FC, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type {
    AuthenticatedImageProps,
    BundledWebViewProps,
    RemoteWebViewProps,
    ViewComponents,
} from '../types';
import CameraPreview from './CameraPreview';

/**
 * The library hands any URL outside `originWhitelist` to the operating system, so every origin is
 * listed and `onShouldStartLoadWithRequest` decides.
 */
const ALL_ORIGINS = ['*'];
/** An empty `menuItems` hides the menu only on Android: iOS takes it for the unset default. */
const IOS_SELECTION_MENU_ITEMS: WebViewProps['suppressMenuItems'] = [
    'copy',
    'select',
    'selectAll',
    'lookup',
    'translate',
    'share',
];
const TRANSPARENT_STYLE = { backgroundColor: 'transparent' };
const FILL_STYLE = { flex: 1 };

/** In an Android release build the asset is a resource, which has to be copied to a file first. */
const useAssetFileUri = (asset: number | string, onError: () => void): string | null => {
    const [uri, setUri] = useState<string | null>(null);
    const handleError = useEffectEvent(onError);
    useEffect(() => {
        Asset.fromModule(asset)
            .downloadAsync()
            .then(
                ({ localUri }) => setUri(localUri),
                () => handleError(),
            );
    }, [asset]);
    return uri;
};

const BundledWebView: FC<BundledWebViewProps> = ({
    ref,
    asset,
    accessibilityLabel,
    onMessage,
    onError,
    onProcessTerminated,
}) => {
    const webViewRef = useRef<WebView>(null);
    const uri = useAssetFileUri(asset, onError);

    useImperativeHandle(ref, () => ({
        postMessage: (message) => webViewRef.current?.postMessage(message),
    }));

    if (!uri) {
        return null;
    }
    return (
        <WebView
            ref={webViewRef}
            source={{ uri }}
            accessibilityLabel={accessibilityLabel}
            style={TRANSPARENT_STYLE}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
            allowFileAccess
            scrollEnabled={false}
            bounces={false}
            overScrollMode="never"
            setBuiltInZoomControls={false}
            textZoom={100}
            allowsLinkPreview={false}
            menuItems={[]}
            suppressMenuItems={IOS_SELECTION_MENU_ITEMS}
            onMessage={(event) => onMessage(event.nativeEvent.data)}
            onError={onError}
            onContentProcessDidTerminate={onProcessTerminated}
            onRenderProcessGone={onProcessTerminated}
        />
    );
};

const RemoteWebView: FC<RemoteWebViewProps> = ({ url, accessibilityLabel, onLoad, onError }) => (
    <WebView
        source={{ uri: url }}
        accessibilityLabel={accessibilityLabel}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={(request) => /^https?:/i.test(request.url)}
        incognito
        onLoad={onLoad}
        onError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
    />
);

const AuthenticatedImage: FC<AuthenticatedImageProps> = ({ url, headers, cacheKey }) => (
    <Image
        source={{ uri: url, headers, cacheKey }}
        recyclingKey={cacheKey}
        cachePolicy="memory-disk"
        contentFit="cover"
        contentPosition="top"
        style={FILL_STYLE}
    />
);

export const views: ViewComponents = {
    BundledWebView,
    RemoteWebView,
    AuthenticatedImage,
    CameraPreview,
    clearImageCache: async () =>
        void (await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])),
};

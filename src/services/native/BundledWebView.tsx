import { Asset } from 'expo-asset';
import { type FC, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { BundledWebViewProps } from '../types';
import { ALL_ORIGINS } from './webViewOrigins';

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

export default BundledWebView;

import { Asset } from 'expo-asset';
import {
    type CSSProperties,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';

import type {
    AuthenticatedImageProps,
    BundledWebViewProps,
    RemoteWebViewProps,
    ViewComponents,
} from '@/src/services/types';

import BrowserCameraPreview from './BrowserCameraPreview';

const FILL_STYLE: CSSProperties = {
    flex: 1,
    width: '100%',
    height: '100%',
    minHeight: 0,
    border: 0,
};
const IMAGE_CACHE_NAME = 'images';
const BRIDGE_SCRIPT =
    '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

const loadPageHtml = async (asset: number | string): Promise<string> => {
    const response = await fetch(Asset.fromModule(asset).uri);
    const html = await response.text();
    return html.replace(/^(<!doctype html>)?/i, `$1${BRIDGE_SCRIPT}`);
};

/** A bundled page loads without a network on a phone, so a loaded page is kept here too. */
const pageHtmlByAsset = new Map<number | string, string>();

const BundledWebView = ({
    ref,
    asset,
    accessibilityLabel,
    onMessage,
    onError,
}: BundledWebViewProps) => {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [html, setHtml] = useState(pageHtmlByAsset.get(asset));
    const handleError = useEffectEvent(onError);
    const handleMessage = useEffectEvent((event: MessageEvent) => {
        if (event.source === frameRef.current?.contentWindow) {
            onMessage(event.data);
        }
    });

    useImperativeHandle(ref, () => ({
        postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
    }));

    useEffect(() => {
        const listener = (event: MessageEvent) => handleMessage(event);
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, []);

    useEffect(() => {
        if (pageHtmlByAsset.has(asset)) {
            return;
        }
        loadPageHtml(asset).then(
            (loadedHtml) => {
                pageHtmlByAsset.set(asset, loadedHtml);
                setHtml(loadedHtml);
            },
            () => handleError(),
        );
    }, [asset]);

    return html ? (
        <iframe ref={frameRef} title={accessibilityLabel} srcDoc={html} style={FILL_STYLE} />
    ) : null;
};

const RemoteWebView = ({ url, accessibilityLabel, onLoad }: RemoteWebViewProps) => (
    <iframe
        title={accessibilityLabel}
        src={url}
        sandbox="allow-scripts"
        onLoad={onLoad}
        style={FILL_STYLE}
    />
);

const loadImage = async ({ url, headers, cacheKey }: AuthenticatedImageProps): Promise<Blob> => {
    const cache = await caches.open(IMAGE_CACHE_NAME);
    const cachePath = `/${encodeURIComponent(cacheKey)}`;
    const response = (await cache.match(cachePath)) ?? (await fetch(url, { headers }));
    if (!response.ok) {
        throw new Error(`Image request failed: status=${response.status}`);
    }
    await cache.put(cachePath, response.clone());
    return response.blob();
};

/** An `<img>` cannot send headers, so the image is fetched and shown from an object URL. */
const AuthenticatedImage = (props: AuthenticatedImageProps) => {
    const [image, setImage] = useState<{ cacheKey: string; objectUrl: string } | null>(null);
    const loadCurrentImage = useEffectEvent(() => loadImage(props));
    const { cacheKey } = props;

    useEffect(() => {
        let isCurrent = true;
        loadCurrentImage().then(
            (blob) => isCurrent && setImage({ cacheKey, objectUrl: URL.createObjectURL(blob) }),
            () => isCurrent && setImage(null),
        );
        return () => {
            isCurrent = false;
        };
    }, [cacheKey]);

    return image?.cacheKey === cacheKey ? (
        <img
            alt=""
            src={image.objectUrl}
            style={{ ...FILL_STYLE, objectFit: 'cover', objectPosition: 'top' }}
        />
    ) : null;
};

export const browserViews: ViewComponents = {
    BundledWebView,
    RemoteWebView,
    AuthenticatedImage,
    CameraPreview: BrowserCameraPreview,
    clearImageCache: async () => void (await caches.delete(IMAGE_CACHE_NAME)),
};

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createRef } from 'react';

import type { WebViewHandle } from '../types';
import AuthenticatedImage from './AuthenticatedImage';
import BundledWebView from './BundledWebView';
import RemoteWebView from './RemoteWebView';

const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({
    Asset: {
        fromModule: () => ({
            downloadAsync: async () => ({ localUri: 'file:///cache/viewer.html' }),
        }),
    },
}));
jest.mock('react-native-webview', () => {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    return {
        WebView: function WebView({ ref, ...props }: { ref: unknown }) {
            useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
            return createElement('WebView', props);
        },
    };
});

const renderBundledPage = async () => {
    const props = {
        ref: createRef<WebViewHandle>(),
        onMessage: jest.fn(),
        onError: jest.fn(),
        onProcessTerminated: jest.fn(),
    };
    render(<BundledWebView asset={1} accessibilityLabel="Page" {...props} />);
    return { ...props, webView: await screen.findByLabelText('Page') };
};

test('loads the bundled page from its local file', async () => {
    const { webView } = await renderBundledPage();

    expect(webView.props.source).toEqual({ uri: 'file:///cache/viewer.html' });
});

test('passes on a message from the page', async () => {
    const { webView, onMessage } = await renderBundledPage();

    fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });

    expect(onMessage).toHaveBeenCalledWith('ready');
});

test('posts a message to the page', async () => {
    const { ref } = await renderBundledPage();

    ref.current?.postMessage('open');

    expect(mockPostMessage).toHaveBeenCalledWith('open');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s', async (eventName) => {
    const { webView, onProcessTerminated } = await renderBundledPage();

    fireEvent(webView, eventName);

    expect(onProcessTerminated).toHaveBeenCalled();
});

test('keeps the bundled page from navigating to the web', async () => {
    const { webView } = await renderBundledPage();

    expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://example.org' })).toBe(false);
});

test.each([
    ['https://example.org/next', true],
    ['file:///documents/a.pdf', false],
    ['tel:123', false],
])('decides that a web page may open %s: %s', (url, isAllowed) => {
    render(
        <RemoteWebView
            url="https://example.org"
            accessibilityLabel="Source"
            onLoad={jest.fn()}
            onError={jest.fn()}
        />,
    );

    expect(screen.getByLabelText('Source').props.onShouldStartLoadWithRequest({ url })).toBe(
        isAllowed,
    );
});

test('requests an image with its headers', () => {
    const headers = { Authorization: 'Bearer token' };
    render(<AuthenticatedImage url="http://api.test/a" headers={headers} cacheKey="a:1" />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
        uri: 'http://api.test/a',
        headers,
        cacheKey: 'a:1',
    });
});

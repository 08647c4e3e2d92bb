import type { FC } from 'react';
import { WebView } from 'react-native-webview';

import type { RemoteWebViewProps } from '../types';
import { ALL_ORIGINS } from './webViewOrigins';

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

export default RemoteWebView;

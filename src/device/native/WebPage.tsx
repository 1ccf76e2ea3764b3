import { type ReactElement, useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { ViewerProps } from '../viewers';

const HTTPS = /^https:\/\//i;

export function WebPage({ uri, label, onError }: ViewerProps): ReactElement | null {
  // A link that asks for a new window opens in this one.
  const [followed, setFollowed] = useState({ from: uri, to: uri });
  const secure = HTTPS.test(uri);

  useEffect(() => {
    if (!secure) onError();
  }, [secure, onError]);

  if (!secure) return null;
  return (
    <WebView
      source={{ uri: followed.from === uri ? followed.to : uri }}
      accessibilityLabel={label}
      incognito
      startInLoadingState
      // An address outside this list would be handed to another app, such as the dialler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => HTTPS.test(url) || url.startsWith('about:')}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (HTTPS.test(targetUrl)) setFollowed({ from: uri, to: targetUrl });
      }}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

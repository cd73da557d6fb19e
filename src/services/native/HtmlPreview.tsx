import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../services';

/** WebView requires this for an HTML source. onShouldStartLoadWithRequest refuses every other page. */
const ALLOWED_ORIGINS = ['*'];

export function HtmlPreview({ html, title }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={ALLOWED_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      contentInsetAdjustmentBehavior="automatic"
    />
  );
}

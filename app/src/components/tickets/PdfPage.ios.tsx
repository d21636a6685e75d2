import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { PdfPageProps } from './PdfPage';

const LOCAL_FILES = ['file://*'];

/** WKWebView renders a local PDF natively, with paging and zoom. */
export function PdfPage({ ticket, uri }: PdfPageProps): ReactNode {
  return (
    <WebView
      source={{ uri }}
      aria-label={ticket.name}
      originWhitelist={LOCAL_FILES}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
    />
  );
}

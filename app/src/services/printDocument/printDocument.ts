import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** iOS ignores the document's `@page` margins and takes these, in points. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Renders `html` as a PDF and offers it in the share sheet, which can print, save or send it. */
export async function printDocument(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

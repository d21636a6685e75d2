import { useAtomValue } from 'jotai';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';

import { tripLibraryAtom } from '@/atoms/trips';
import { EmptyState } from '@/components/views/EmptyState';
import type { Ticket } from '@/services/attachments/ticket';
import { ticketWords } from '@/words/tickets';

export type PdfPageProps = { ticket: Ticket; uri: string };

/** Android's WebView and mobile browsers cannot embed a PDF, so it opens in the system's viewer. */
export function PdfPage({ ticket }: PdfPageProps): ReactNode {
  const library = useAtomValue(tripLibraryAtom);
  const [hasFailed, setHasFailed] = useState(false);

  function handleOpen(): void {
    library?.tickets.openExternally(ticket).catch(() => setHasFailed(true));
  }

  return (
    <EmptyState
      icon={FileText}
      isError={hasFailed}
      title={ticketWords.pdfReady.title}
      message={hasFailed ? ticketWords.noViewer : ticketWords.pdfReady.message}
      action={{ label: ticketWords.pdfReady.action, onPress: handleOpen }}
    />
  );
}

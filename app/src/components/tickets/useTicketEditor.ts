import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { tripLibraryAtom } from '@/atoms/trips';
import { prepareFile } from '@/services/attachments/prepareFile';
import { type Ticket, TicketError } from '@/services/attachments/ticket';
import { type FileSource, PhotoPermissionError, pickFiles } from '@/services/files/pickFiles';
import type { PickedFile } from '@/services/files/types';
import { showUndoToast, UNDO_TIMEOUT_MS } from '@/services/toasts';
import { ticketWords } from '@/words/tickets';

type TicketEditor = {
  isSaving: boolean;
  isPermissionDenied: boolean;
  errorMessages: string[];
  handleAdd: (source: FileSource) => Promise<void>;
  handleRemove: (ticket: Ticket) => void;
};

export function useTicketEditor(bookingId: string): TicketEditor {
  const library = useAtomValue(tripLibraryAtom);
  const [isSaving, setIsSaving] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  function handleError(error: unknown): void {
    if (error instanceof PhotoPermissionError) {
      setIsPermissionDenied(true);
      return;
    }
    const message = error instanceof TicketError ? error.message : ticketWords.notPicked;
    setErrorMessages((messages) => [...new Set([...messages, message])]);
  }

  async function attachFile(picked: PickedFile): Promise<void> {
    if (!library) throw new Error('Attaching a ticket requires a session');
    await library.tickets.add(bookingId, await prepareFile(picked));
  }

  async function handleAdd(source: FileSource): Promise<void> {
    setIsPermissionDenied(false);
    setErrorMessages([]);
    const pickedFiles = await pickFiles(source).catch(handleError);
    setIsSaving(true);
    for (const picked of pickedFiles ?? []) await attachFile(picked).catch(handleError);
    setIsSaving(false);
  }

  function handleRemove({ id, name }: Ticket): void {
    library?.tickets.remove(id, UNDO_TIMEOUT_MS);
    showUndoToast(ticketWords.removed(name), () => library?.tickets.undoRemove(id));
  }

  return { isSaving, isPermissionDenied, errorMessages, handleAdd, handleRemove };
}

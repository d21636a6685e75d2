import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useId } from 'react';

const openSheetsAtom = atom<string[]>([]);

export const isSheetOpenAtom = atom((get) => get(openSheetsAtom).length > 0);

/** Counts a sheet as open, and gives its id. */
export function useSheetStack(): string {
  const id = useId();
  const setOpenSheets = useSetAtom(openSheetsAtom);

  useEffect(() => {
    setOpenSheets((ids) => [...ids, id]);
    return () => setOpenSheets((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenSheets]);

  return id;
}

export function useIsTopSheet(id: string): boolean {
  return useAtomValue(openSheetsAtom).at(-1) === id;
}

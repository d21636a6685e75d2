import { atom, useAtom } from 'jotai';
import { useEffect, useId } from 'react';

const openSheetsAtom = atom<string[]>([]);

export const isSheetOpenAtom = atom((get) => get(openSheetsAtom).length > 0);

/** Counts a sheet as open, and says whether it is the one on top. */
export function useSheetStack(): boolean {
  const id = useId();
  const [openSheets, setOpenSheets] = useAtom(openSheetsAtom);

  useEffect(() => {
    setOpenSheets((ids) => [...ids, id]);
    return () => setOpenSheets((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenSheets]);

  return openSheets.at(-1) === id;
}

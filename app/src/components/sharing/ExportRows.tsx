import { getExportFileName } from '@daymark/core/sharing/exportFileName';
import type { Trip } from '@daymark/core/trips/trip';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Printer from 'lucide-react-native/icons/printer';
import type { ComponentProps, ReactNode } from 'react';

import { settingsAtom } from '@/atoms/settings';
import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { exportFile } from '@/services/exportFile/exportFile';
import { printDocument } from '@/services/printDocument/printDocument';
import { showErrorToast } from '@/services/toasts';
import { exportWords } from '@/words/sharing';

export function ExportRows({ trip }: { trip: Trip }): ReactNode {
  const api = useApi();
  const { clock, dateOrder } = useAtomValue(settingsAtom);
  const params = { id: trip.id };

  async function handleExportCalendar(): Promise<void> {
    const { bytes } = await api.exportCalendar({ params });
    const text = new TextDecoder().decode(bytes);
    await exportFile(getExportFileName(trip.title, 'ics'), 'text/calendar', text);
  }

  async function handlePrint(): Promise<void> {
    const { bytes } = await api.exportPrintablePlan({ params, query: { clock, dateOrder } });
    await printDocument(new TextDecoder().decode(bytes));
  }

  return (
    <RowGroup>
      <ExportRow label={exportWords.calendar} icon={CalendarPlus} onExport={handleExportCalendar} />
      <ExportRow
        label={exportWords.print}
        detail={exportWords.printDetail}
        icon={Printer}
        onExport={handlePrint}
      />
    </RowGroup>
  );
}

type ExportRowProps = Pick<ComponentProps<typeof LinkRow>, 'label' | 'detail' | 'icon'> & {
  onExport: () => Promise<void>;
};

function ExportRow({ onExport, ...row }: ExportRowProps): ReactNode {
  const { mutate: startExport, isPending } = useMutation({
    mutationFn: onExport,
    onError: (error) => showErrorToast(describeError(error)),
  });

  function handlePress(): void {
    if (!isPending) startExport();
  }

  return (
    <LinkRow {...row} value={isPending ? exportWords.preparing : undefined} onPress={handlePress} />
  );
}

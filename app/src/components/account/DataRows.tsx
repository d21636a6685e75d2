import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { LinkRow } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { exportFile } from '@/services/exportFile/exportFile';
import { showErrorToast } from '@/services/toasts';
import { accountWords } from '@/words/account';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

type Props = { isMember: boolean };

export function DataRows({ isMember }: Props): ReactNode {
  const api = useApi();
  const [sheet, setSheet] = useState<'sign-out' | 'deletion' | null>(null);
  const { dataExport, signOut, deletion } = accountWords;
  const deletionLabel = isMember ? deletion.label : deletion.guestLabel;
  const { mutate: startExport, isPending } = useMutation({
    mutationFn: async () =>
      exportFile(
        dataExport.fileName,
        'application/json',
        JSON.stringify(await api.exportAccount({}), null, 2),
      ),
    onError: (error) => showErrorToast(describeError(error)),
  });

  return (
    <>
      <RowGroup>
        <LinkRow
          label={dataExport.label}
          icon={Download}
          value={isPending ? dataExport.busy : undefined}
          onPress={() => isPending || startExport()}
        />
        {isMember && (
          <LinkRow label={signOut.label} icon={LogOut} onPress={() => setSheet('sign-out')} />
        )}
        <LinkRow
          label={deletionLabel}
          icon={Trash}
          isDestructive
          onPress={() => setSheet('deletion')}
        />
      </RowGroup>
      {sheet === 'sign-out' && <SignOutSheet onClose={() => setSheet(null)} />}
      {sheet === 'deletion' && (
        <DeleteAccountSheet title={deletionLabel} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

import { getZoneCity } from '@daymark/core/time/zones';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import { type ReactNode, useState } from 'react';

import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { LinkRow } from '@/components/views/Row';
import { QUOTA_KEY } from '@/hooks/useQuota';
import { phoneTimeZone } from '@/lib/settings';
import { useApi } from '@/providers/ServicesProvider';
import { describeError } from '@/services/api/problem';
import { showErrorToast } from '@/services/toasts';
import { accountWords } from '@/words/account';

type Props = { zone: string };

export function HomeZoneRow({ zone }: Props): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate } = useMutation({
    mutationFn: (homeTimeZone: string) => api.changeProfile({ body: { homeTimeZone } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUOTA_KEY }),
    onError: (error) => showErrorToast(describeError(error)),
  });
  const words = accountWords.homeZone;
  const here = phoneTimeZone();
  const options = [...new Set([zone, here])].map((value) => ({
    value,
    label: getZoneCity(value),
    detail: value === here ? words.here : undefined,
  }));

  return (
    <>
      <LinkRow
        label={words.label}
        icon={House}
        value={getZoneCity(zone)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={words.label}
          subtitle={words.purpose}
          options={options}
          value={zone}
          onChoose={mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

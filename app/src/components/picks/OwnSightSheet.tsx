import { type OwnSight, ownSightSchema } from '@daymark/core/trips/picks';
import { zodResolver } from '@hookform/resolvers/zod';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Form } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import { usePlace } from '@/hooks/usePlace';
import { formatDuration } from '@/lib/format';
import { commonWords } from '@/words/common';
import { pickWords } from '@/words/picks';

const STEP_MINUTES = 15;
const ANY_AREA = '';

const formSchema = ownSightSchema.extend({ areaId: z.string().nullable() });
const lengths = ownSightSchema.shape.minutes;

type Props = { sight: OwnSight; onSave: (sight: OwnSight) => void; onClose: () => void };

export function OwnSightSheet({ sight, onSave, onClose }: Props): ReactNode {
  const words = pickWords.own;
  const areas = usePlace(sight.placeId).data?.areas ?? [];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...sight, areaId: sight.areaId ?? ANY_AREA },
    resolver: zodResolver(formSchema),
  });
  const handleSave = handleSubmit(({ areaId, ...values }) => {
    onClose();
    onSave({ ...values, areaId: areaId === ANY_AREA ? null : areaId });
  });

  return (
    <Sheet
      title={words.title}
      confirm={{ label: commonWords.save, onPress: () => void handleSave() }}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Form
        control={control}
        groups={[
          [
            { kind: 'text', name: 'name', label: words.name, autoFocus: sight.name === '' },
            {
              kind: 'stepper',
              name: 'minutes',
              label: words.length,
              icon: Hourglass,
              min: lengths.minValue ?? STEP_MINUTES,
              max: lengths.maxValue ?? Infinity,
              step: STEP_MINUTES,
              describe: formatDuration,
            },
            areas.length > 0 && {
              kind: 'choice',
              name: 'areaId',
              label: words.area,
              icon: MapPin,
              options: [
                { value: ANY_AREA, label: words.anyArea },
                ...areas.map(({ id, name }) => ({ value: id, label: name })),
              ],
            },
          ],
        ]}
      />
    </Sheet>
  );
}

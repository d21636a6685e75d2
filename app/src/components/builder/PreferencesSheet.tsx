import { sightMinutesADay } from '@daymark/core/trips/capacity';
import { Fragment, type ReactNode } from 'react';

import { Form, type FormField } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import { SectionHeading } from '@/components/text/SectionHeading';
import { type Option, optionsFrom } from '@/lib/options';
import { toTripRequest, type TripDraft } from '@/lib/tripDraft';
import { commonWords } from '@/words/common';
import { preferenceWords as words } from '@/words/preferences';

import type { BuilderSectionProps } from './types';

type Props = BuilderSectionProps & { onClose: () => void };

/** Each change goes straight to the draft, so closing the sheet discards nothing. */
export function PreferencesSheet({ control, draft, onClose }: Props): ReactNode {
  const headedFields: FormField<TripDraft>[] = [
    { kind: 'segments', name: 'pace', label: words.pace, options: listPaceOptions(draft) },
    { kind: 'chips', name: 'interests', label: words.interests, options: optionsFrom(words.tags) },
    { kind: 'chips', name: 'diets', label: words.diet, options: optionsFrom(words.diets) },
    { kind: 'segments', name: 'budget', label: words.budget, options: optionsFrom(words.budgets) },
  ];
  return (
    <Sheet
      title={words.title}
      subtitle={words.subtitle}
      confirm={{ label: commonWords.done, onPress: onClose }}
      onClose={onClose}
    >
      {headedFields.map((field) => (
        <Fragment key={field.name}>
          <SectionHeading>{field.label}</SectionHeading>
          <Form control={control} groups={[[field]]} />
        </Fragment>
      ))}
      <SectionHeading>{words.gettingAround}</SectionHeading>
      <Form
        control={control}
        groups={[
          [
            { kind: 'toggle', name: 'lessWalking', ...words.lessWalking },
            { kind: 'toggle', name: 'dayTrips', ...words.dayTrips },
          ],
        ]}
      />
    </Sheet>
  );
}

function listPaceOptions(draft: TripDraft): Option<string>[] {
  const travellers = toTripRequest(draft);
  return optionsFrom(words.paces).map((option) => {
    const minutes = sightMinutesADay({ ...travellers, pace: option.value });
    return { ...option, detail: words.paceDetail(Math.round(minutes / 60)) };
  });
}

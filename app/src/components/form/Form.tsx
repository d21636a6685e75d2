import type { ComponentProps, ComponentType, ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { RowGroup } from '@/components/views/RowGroup';

import { ChipsField } from './ChipsField';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { DateRangeField } from './DateRangeField';
import { FieldError } from './FieldError';
import { SegmentsField } from './SegmentsField';
import { StepperField } from './StepperField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';
import { ToggleField } from './ToggleField';
import type { FieldProps } from './types';

const FIELD_KINDS = {
  text: TextField,
  stepper: StepperField,
  choice: ChoiceField,
  chips: ChipsField,
  segments: SegmentsField,
  toggle: ToggleField,
  date: DateField,
  dateRange: DateRangeField,
  time: TimeField,
};

type Kind = keyof typeof FIELD_KINDS;
type PropsOf<Of extends Kind> = ComponentProps<(typeof FIELD_KINDS)[Of]>;

/** A kind of field, its settings, and the name of a form value of the type that it edits. */
export type FormField<Values extends FieldValues> = {
  [Of in Kind]: { kind: Of; name: FieldPathByValue<Values, PropsOf<Of>['value']> } & Omit<
    PropsOf<Of>,
    'value' | 'onChange'
  >;
}[Kind];

/** Each group is a card. `false` leaves a field out. */
export type FormGroups<Values extends FieldValues> = (FormField<Values> | false)[][];

type Props<Values extends FieldValues> = { control: Control<Values>; groups: FormGroups<Values> };

export function Form<Values extends FieldValues>({ control, groups }: Props<Values>): ReactNode {
  return groups.map((fields, index) => (
    <RowGroup key={index}>
      {fields.map(
        (field) => field && <BoundField key={field.name} control={control} declared={field} />,
      )}
    </RowGroup>
  ));
}

type BoundFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  declared: FormField<Values>;
};

function BoundField<Values extends FieldValues>({
  control,
  declared,
}: BoundFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name: declared.name });
  // `FormField` has already matched the kind to its settings and its value.
  const Field = FIELD_KINDS[declared.kind] as ComponentType<FieldProps<unknown>>;
  return (
    <>
      <Field {...declared} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { LinkRow } from '@/components/views/Row';
import type { Option } from '@/lib/options';
import { commonWords } from '@/words/common';

import type { FieldProps } from './types';

/** An option whose value is null clears the field. */
type Props<Value> = FieldProps<Value | null> & { options: readonly Option<Value | null>[] };

export function ChoiceField<Value extends string | number>({
  label,
  icon,
  value,
  options,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <LinkRow
        label={label}
        icon={icon}
        value={chosen?.label ?? commonWords.choose}
        isDefaultValue={chosen?.value === null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

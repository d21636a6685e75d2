import { type ReactNode, useState } from 'react';

import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';
import { LinkRow } from '@/components/views/Row';
import type { Option } from '@/lib/options';
import { commonWords } from '@/words/common';

import type { FieldProps } from './types';

type Props = FieldProps<string | null> & { options: readonly Option<string>[] };

export function ChoiceField({ label, icon, value, options, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <LinkRow
        label={label}
        icon={icon}
        value={chosen?.label ?? commonWords.choose}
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

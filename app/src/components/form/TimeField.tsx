import type { ClockTime } from '@daymark/core/time/clock';
import type { ReactNode } from 'react';

import { Row } from '@/components/views/Row';

import { TimePicker } from './TimePicker';
import type { FieldProps } from './types';

export function TimeField({ label, icon, value, onChange }: FieldProps<ClockTime>): ReactNode {
  return (
    <Row label={label} icon={icon}>
      <TimePicker label={label} value={value} onChange={onChange} />
    </Row>
  );
}

import type { ReactNode } from 'react';

import { Row } from '@/components/views/Row';

import { Stepper, type StepperProps } from './Stepper';
import type { FieldProps } from './types';

export function StepperField({ icon, ...stepper }: FieldProps<number> & StepperProps): ReactNode {
  return (
    <Row label={stepper.label} icon={icon}>
      <Stepper {...stepper} />
    </Row>
  );
}

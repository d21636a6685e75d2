import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/views/Icon';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import type { Option } from '@/lib/options';
import { spoken } from '@/words/grammar';

import { Sheet } from './Sheet';

type Props<Value> = {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChoose: (value: Value) => void;
  onClose: () => void;
};

export function ChoiceSheet<Value extends string | number | null>({
  title,
  subtitle,
  options,
  value,
  onChoose,
  onClose,
}: Props<Value>): ReactNode {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map((option) => (
            <Tappable
              key={String(option.value)}
              label={spoken(option.label, option.detail)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => {
                onClose();
                onChoose(option.value);
              }}
            >
              <Row
                label={option.label}
                detail={option.detail}
                accessory={option.value === value && <Icon icon={Check} tone="accent" />}
              />
            </Tappable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

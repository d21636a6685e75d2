import { useAtom } from 'jotai';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { settingsAtom } from '@/atoms/settings';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import type { FieldProps } from '@/components/form/types';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { optionsFrom } from '@/lib/options';
import { accountWords } from '@/words/account';

export function SettingsRows(): ReactNode {
  const [settings, choose] = useAtom(settingsAtom);
  return (
    <RowGroup>
      <SettingRow
        {...accountWords.clock}
        icon={Clock}
        value={settings.clock}
        onChange={(clock) => choose({ clock })}
      />
      <SettingRow
        {...accountWords.units}
        icon={Ruler}
        value={settings.units}
        onChange={(units) => choose({ units })}
      />
      <SettingRow
        {...accountWords.dateOrder}
        icon={Calendar}
        value={settings.dateOrder}
        onChange={(dateOrder) => choose({ dateOrder })}
      />
    </RowGroup>
  );
}

type RowProps<Value extends string> = FieldProps<Value> & { names: Record<Value, string> };

function SettingRow<Value extends string>({
  label,
  icon,
  names,
  value,
  onChange,
}: RowProps<Value>): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row label={label} icon={icon}>
      <View className={isLargeText ? 'w-full' : 'w-44 py-1.5'}>
        <SegmentedControl
          label={label}
          options={optionsFrom(names)}
          value={value}
          onChange={onChange}
        />
      </View>
    </Row>
  );
}

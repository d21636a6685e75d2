import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import { Row } from '@/components/views/Row';
import { useColors } from '@/hooks/useColors';

import type { FieldProps } from './types';

type Props = FieldProps<boolean> & { detail?: string };

export function ToggleField({ label, icon, detail, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={label}
      value={value}
      trackColor={{ false: colors.separator, true: colors.accent }}
      thumbColor={colors.onPoster}
      {...(Platform.OS === 'web' && { activeThumbColor: colors.onPoster, style: { height: 26 } })}
      onValueChange={onChange}
    />
  );
  return <Row label={label} icon={icon} detail={detail} accessory={toggle} />;
}

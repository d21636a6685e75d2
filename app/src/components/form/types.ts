import type { LucideIcon } from 'lucide-react-native';

/** What every kind of field is given. */
export type FieldProps<Value> = {
  label: string;
  icon?: LucideIcon;
  value: Value;
  onChange: (value: Value) => void;
};

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SmallRoundButton } from '@/components/buttons/SmallRoundButton';
import { Icon } from '@/components/views/Icon';
import { commonWords } from '@/words/common';

import { Input } from './Input';

const MAX_QUERY_LENGTH = 200;

type Props = {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
  onSubmit?: () => void;
};

export function SearchBox({ label, value, autoFocus, onChange, onSubmit }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 rounded-card bg-card pl-3.5 pr-1">
      <Icon icon={Search} tone="secondary" />
      <View className="flex-1">
        <Input
          label={label}
          placeholder={label}
          role="searchbox"
          value={value}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      </View>
      {value !== '' && (
        <SmallRoundButton label={commonWords.clearSearch} icon={X} onPress={() => onChange('')} />
      )}
    </View>
  );
}

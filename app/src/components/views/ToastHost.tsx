import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Tappable } from '@/components/buttons/Tappable';
import { Text } from '@/components/text/Text';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { layout, shadows } from '@/lib/theme';
import type { ToastDetails } from '@/services/toasts';

import { Icon } from './Icon';
import { Column } from './Screen';

const config: ToastConfig = { notice: (params) => <ToastCard {...params} /> };

export function ToastHost(): ReactNode {
  const { bottom } = useScreenEdges();
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={bottom + layout.tabBarHeight + layout.gap}
    />
  );
}

function ToastCard({
  text1,
  isVisible,
  hide,
  props: { action, isError },
}: ToastConfigParams<ToastDetails>): ReactNode {
  // A hidden toast is only moved off the screen, where a keyboard could still reach its button.
  if (!isVisible) return null;
  return (
    <Column>
      <View
        role={isError ? 'alert' : 'status'}
        className="min-h-row flex-row items-center gap-2.5 rounded-card border border-separator bg-raised px-3.5"
        style={shadows.floating}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} tone={isError ? 'danger' : 'rest'} />
        <Text variant="subtitle" numberOfLines={3} className="flex-1 py-2">
          {text1}
        </Text>
        {action && (
          <Tappable
            label={action.label}
            className="min-h-11 min-w-11 items-end justify-center"
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text variant="value" tone="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </Column>
  );
}

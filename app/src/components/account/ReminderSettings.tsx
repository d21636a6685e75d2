import { REMINDER_TIME } from '@daymark/core/reminders/reminders';
import { joinDetails } from '@daymark/core/wording/grammar';
import { useAtom, useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import {
  areRemindersEnabledAtom,
  hasRequestedPermissionAtom,
  nextReminderAtom,
  notificationPermissionAtom,
} from '@/atoms/reminders';
import { ToggleField } from '@/components/form/ToggleField';
import { Footnote } from '@/components/text/Footnote';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Notice } from '@/components/views/Notice';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/providers/ServicesProvider';
import { reminderWords } from '@/words/reminders';

export function ReminderSettings(): ReactNode {
  const [isEnabled, setIsEnabled] = useAtom(areRemindersEnabledAtom);
  const next = useAtomValue(nextReminderAtom);
  const format = useFormat();

  return (
    <>
      <SectionHeading>{reminderWords.heading}</SectionHeading>
      {isEnabled && <PermissionBanner />}
      <RowGroup>
        <ToggleField
          label={reminderWords.label}
          detail={reminderWords.detail(format.time(REMINDER_TIME))}
          icon={Bell}
          value={isEnabled}
          onChange={setIsEnabled}
        />
        {next && (
          <Row
            label={reminderWords.next}
            detail={joinDetails(format.dateWithWeekday(next.target.day), next.title)}
            icon={Sunrise}
          />
        )}
      </RowGroup>
      {next && Platform.OS === 'web' && <Footnote>{reminderWords.browserLimit}</Footnote>}
    </>
  );
}

function PermissionBanner(): ReactNode {
  const { reminders } = useServices();
  const permission = useAtomValue(notificationPermissionAtom);
  const hasRequested = useAtomValue(hasRequestedPermissionAtom);
  const { denied } = reminderWords;

  if (permission === 'unsupported')
    return <Notice icon={BellOff} message={reminderWords.unsupported} />;
  if (permission === 'requestable' && hasRequested) {
    const action = {
      label: reminderWords.allow,
      onPress: () => void reminders.requestPermission(),
    };
    return <Notice icon={BellOff} message={denied} action={action} />;
  }
  if (permission !== 'blocked') return null;
  if (Platform.OS === 'web') {
    return <Notice icon={BellOff} message={`${denied} ${reminderWords.allowInBrowser}`} />;
  }
  const action = { label: reminderWords.openSettings, onPress: () => void Linking.openSettings() };
  return <Notice icon={BellOff} message={denied} action={action} />;
}

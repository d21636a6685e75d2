import { useAtom } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { type TicketSelection, viewedTicketAtom } from '@/atoms/ticketViewer';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useSheetStack } from '@/components/sheets/useSheetStack';
import { Text } from '@/components/text/Text';
import { Column } from '@/components/views/Screen';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme';
import { commonWords } from '@/words/common';
import { ticketWords } from '@/words/tickets';

import { TicketPage } from './TicketPage';
import { useScannerDisplay } from './useScannerDisplay';
import { useTickets } from './useTickets';

/**
 * Shows the ticket in `viewedTicketAtom` full screen. It is mounted at the root so that it stays
 * open at the gate when the Next card that opened it moves on to another item.
 */
export function TicketViewer(): ReactNode {
  const [selection, setSelection] = useAtom(viewedTicketAtom);
  return selection && <OpenViewer selection={selection} onChange={setSelection} />;
}

type Props = { selection: TicketSelection; onChange: (selection: TicketSelection | null) => void };

function OpenViewer({ selection, onChange }: Props): ReactNode {
  const { bookingId } = selection;
  const tickets = useTickets(bookingId);
  const edges = useScreenEdges();
  // As the top of the sheet stack, it stops Escape from also closing the sheet below.
  useSheetStack();
  useScannerDisplay();

  const index = Math.min(selection.index, tickets.length - 1);
  const ticket = tickets[index];
  const handleClose = (): void => onChange(null);
  const handlePrevious = (): void =>
    onChange({ bookingId, index: (index + tickets.length - 1) % tickets.length });
  const handleNext = (): void => onChange({ bookingId, index: (index + 1) % tickets.length });

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'left') handleNext();
    if (direction === 'right') handlePrevious();
  }

  return (
    <Modal
      aria-label={ticketWords.title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleClose}
    >
      {/* On Android, a modal is a separate window that needs its own gesture root. */}
      <GestureHandlerRootView>
        <View
          className="flex-1 gap-3 bg-background"
          style={{
            paddingTop: edges.top,
            paddingBottom: edges.bottom,
            paddingLeft: edges.left,
            paddingRight: edges.right,
          }}
        >
          <Column className="flex-row items-center gap-2">
            <RoundButton label={commonWords.close} icon={X} onPress={handleClose} />
            <View className="flex-1 px-1">
              <Text
                variant="heading"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {tickets.length > 1
                  ? ticketWords.position(index, tickets.length)
                  : ticketWords.title}
              </Text>
              <Text
                variant="caption"
                tone="secondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                ellipsizeMode="middle"
              >
                {ticket?.name}
              </Text>
            </View>
            {tickets.length > 1 && (
              <>
                <RoundButton
                  label={ticketWords.previous}
                  icon={ChevronLeft}
                  onPress={handlePrevious}
                />
                <RoundButton label={ticketWords.next} icon={ChevronRight} onPress={handleNext} />
              </>
            )}
          </Column>
          {ticket && <TicketPage key={ticket.id} ticket={ticket} onSwipe={handleSwipe} />}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

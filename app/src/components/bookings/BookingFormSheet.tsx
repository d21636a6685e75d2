import { transportTypeSchema } from '@daymark/core/bookings/transport';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { TextButton } from '@/components/buttons/TextButton';
import { Sheet } from '@/components/sheets/Sheet';
import { TicketField } from '@/components/tickets/TicketField';
import { useTickets } from '@/components/tickets/useTickets';
import { ConnectionNotice } from '@/components/views/ConnectionNotice';
import { Row } from '@/components/views/Row';
import { RowGroup } from '@/components/views/RowGroup';
import { usePhoneDate } from '@/hooks/useNow';
import type { BookingFormResult, BookingType } from '@/lib/bookingForm';
import { bookingFormWords, bookingWords, pasteWords } from '@/words/bookings';
import { commonWords } from '@/words/common';
import { ticketWords } from '@/words/tickets';

import { BookingTypePicker } from './BookingTypePicker';
import type { CalendarOptions } from './LegEndFields';
import { LegFields } from './LegFields';
import { LegTabs } from './LegTabs';
import { PasteButton } from './PasteButton';
import { PasteFields } from './PasteFields';
import { StayFields } from './StayFields';
import { type BookingFormDefaults, useBookingForm } from './useBookingForm';

const SELECTABLE_DAYS_BEFORE = 60;
const SELECTABLE_DAYS_AFTER = 730;

const TRANSPORT_TYPES = transportTypeSchema.options;
const ALL_TYPES: BookingType[] = [...TRANSPORT_TYPES, 'stay'];

type Props = {
  defaults?: BookingFormDefaults;
  /** What has been entered before, for the warnings about duplicates and overlapping nights. */
  existing: BookingFormResult;
  /** The trip's first date, where the calendars open. The default is today. */
  startDate?: CalendarDate;
  /** Tickets are keyed by the draft's id, so set this only if the booking is saved under that id. */
  hasTicketField?: boolean;
  /** Finds the place of a night, whose neighbourhoods a stay can be put in. */
  findPlaceId?: (date: CalendarDate) => string | undefined;
  onSubmit: (result: BookingFormResult) => void;
  onClose: () => void;
};

/** The Add booking form. It needs no trip and stores nothing: `onSubmit` receives the validated drafts. */
export function BookingFormSheet({
  defaults = {},
  existing,
  startDate,
  hasTicketField,
  findPlaceId,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const editedId = defaults.booking?.id ?? defaults.stay?.id;
  const otherBookings = existing.bookings.filter(({ id }) => id !== editedId);
  const otherStays = existing.stays.filter(({ id }) => id !== editedId);
  const form = useBookingForm({ defaults, otherBookings, onSubmit });
  const today = usePhoneDate();
  const calendar = createCalendarOptions(startDate ?? today);

  const { control, mode, legs, legIndex } = form;
  const leg = mode === 'transport' ? legs[legIndex] : undefined;
  const isEditing = editedId !== undefined;
  const isReviewing = !isEditing && leg?.source === 'pasted';
  const isBlankForm = !isEditing && !isReviewing;
  const addLabel = legs.length > 1 ? pasteWords.addAll(legs.length) : bookingWords.add;
  const draftId = leg?.id ?? form.stayId;
  const tickets = useTickets(draftId);
  const hasUnsavedInput = form.isDirty || (!isEditing && tickets.length > 0);

  if (mode === 'paste') {
    return (
      <Sheet title={pasteWords.open} hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
        <PasteFields
          control={control}
          referenceDate={startDate ? calendar.bounds.first : today}
          onParsed={form.handleParsed}
          onCancel={() => form.setMode('transport')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      // Each leg opens in a new sheet, scrolled to its top.
      key={isReviewing ? leg.id : undefined}
      title={isEditing ? bookingFormWords.editTitle : bookingWords.add}
      subtitle={isReviewing ? pasteWords.found(legs.length) : undefined}
      confirm={{ label: commonWords.save, onPress: form.handleSubmit }}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
    >
      <ConnectionNotice offlineAdvice={bookingFormWords.offlineAdvice} />
      {legs.length > 1 && (
        <LegTabs legs={legs} selectedIndex={legIndex} onSelect={form.setLegIndex} />
      )}
      {(leg || isBlankForm) && (
        <BookingTypePicker
          types={isBlankForm ? ALL_TYPES : TRANSPORT_TYPES}
          value={leg?.type ?? 'stay'}
          isDoubtful={leg?.doubtfulFields.includes('type') ?? false}
          onChange={form.handleSelectType}
        />
      )}
      {leg ? (
        <>
          {isBlankForm && <PasteButton onAllowed={() => form.setMode('paste')} />}
          <LegFields
            control={control}
            index={legIndex}
            otherBookings={otherBookings}
            calendar={calendar}
          />
        </>
      ) : (
        <StayFields
          control={control}
          otherStays={otherStays}
          calendar={calendar}
          findPlaceId={findPlaceId}
        />
      )}
      {hasTicketField ? (
        <TicketField bookingId={draftId} />
      ) : (
        <RowGroup>
          <Row
            icon={Ticket}
            label={ticketWords.heading}
            detail={bookingFormWords.ticketsAfterBuild}
          />
        </RowGroup>
      )}
      {legIndex < legs.length - 1 ? (
        <Button label={pasteWords.nextJourney} onPress={() => form.setLegIndex(legIndex + 1)} />
      ) : (
        <Button
          label={isEditing ? bookingFormWords.saveChanges : addLabel}
          onPress={form.handleSubmit}
        />
      )}
      {legs.length > 1 && (
        <TextButton label={pasteWords.removeJourney} onPress={form.handleRemoveLeg} />
      )}
    </Sheet>
  );
}

function createCalendarOptions(initialDate: CalendarDate): CalendarOptions {
  const first = addDays(initialDate, -SELECTABLE_DAYS_BEFORE);
  return { initialDate, bounds: { first, last: addDays(initialDate, SELECTABLE_DAYS_AFTER) } };
}

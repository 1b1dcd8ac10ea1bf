import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/api/useTimeZone';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { DateField } from '@/components/inputs/DateField';
import { Field } from '@/components/inputs/Field';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';
import type { SessionForm } from '@/lib/organize/eventForm';
import { EVENT_LIMITS } from '@/lib/organize/limits';
import { moveEventDate } from '@/lib/organize/moveEventDate';
import { createNextSession, upsertSessions } from '@/lib/organize/sessions';
import { getDateKey } from '@/lib/schoolTime';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { SessionList } from './SessionList';
import { SessionSheet } from './SessionSheet';
import { SlotSheet } from './SlotSheet';
import type { StepProps } from './StepProps';
import { useZoneHint } from './useZoneHint';
import { VenueClashNotice } from './VenueClashNotice';

export function SessionsStep(props: StepProps): ReactElement {
  const { event, form, errors, onChange } = props;
  const { createUuid } = useDeviceServices();
  const today = getDateKey(useCurrentTime(), useTimeZone());
  const zoneHint = useZoneHint();
  const [editedSession, setEditedSession] = useState<SessionForm | null>(null);
  const [isSlotSheetOpen, setIsSlotSheetOpen] = useState(false);
  const takenSeatCounts = new Map(
    event?.sessions.map(({ id, takenSeatCount }) => [id, takenSeatCount]),
  );
  const isFull = form.sessions.length >= EVENT_LIMITS.maxSessionCount;

  function closeSheets(): void {
    setEditedSession(null);
    setIsSlotSheetOpen(false);
  }

  function saveSessions(sessions: SessionForm[]): void {
    onChange({ sessions: upsertSessions(form.sessions, sessions) });
    closeSheets();
  }

  function removeSessions(sessions: SessionForm[]): void {
    const removedIds = new Set(sessions.map(({ id }) => id));
    onChange({ sessions: form.sessions.filter(({ id }) => !removedIds.has(id)) });
    closeSheets();
  }

  return (
    <>
      <Card>
        <DateField
          label="Date"
          hint={zoneHint}
          value={form.date}
          error={errors.date}
          minimumDate={today}
          onChange={(date) => onChange(moveEventDate(form, date))}
        />
      </Card>
      <VenueClashNotice {...props} />
      <View className="gap-3 pt-2">
        <Field
          label="Sessions"
          error={errors.sessions}
          hint={
            form.sessions.length === 0
              ? 'A simple event has one. Add more to let people choose, or make appointment slots for a parents’ evening.'
              : undefined
          }
          counter={
            form.sessions.length > 1 && (
              <Text variant="caption" tone="tertiary">
                {form.sessions.length}/{EVENT_LIMITS.maxSessionCount}
              </Text>
            )
          }
        >
          <SessionList
            sessions={form.sessions}
            takenSeatCounts={takenSeatCounts}
            onEdit={setEditedSession}
            onSave={saveSessions}
            onRemove={removeSessions}
          />
        </Field>
        <ButtonRow>
          <Button
            label="Add a session"
            icon={PlusIcon}
            variant="tinted"
            size="medium"
            isDisabled={isFull}
            onPress={() => setEditedSession(createNextSession(form, createUuid()))}
          />
          <Button
            label="Add appointment slots"
            icon={UsersThreeIcon}
            variant="secondary"
            size="medium"
            isDisabled={isFull}
            onPress={() => setIsSlotSheetOpen(true)}
          />
        </ButtonRow>
      </View>
      {editedSession && (
        <SessionSheet
          session={editedSession}
          takenSeatCount={takenSeatCounts.get(editedSession.id) ?? 0}
          onSave={(session) => saveSessions([session])}
          onRemove={
            form.sessions.some(({ id }) => id === editedSession.id)
              ? () => removeSessions([editedSession])
              : null
          }
          onClose={closeSheets}
        />
      )}
      {isSlotSheetOpen && (
        <SlotSheet sessions={form.sessions} onAdd={saveSessions} onClose={closeSheets} />
      )}
    </>
  );
}

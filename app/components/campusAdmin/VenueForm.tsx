import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useDeleteVenueMutation, useSaveVenueMutation, type Venue } from '@/api/venues';
import { useToast } from '@/components/feedback/useToast';
import { Field } from '@/components/inputs/Field';
import { FieldRow } from '@/components/inputs/FieldRow';
import { FormTextField } from '@/components/inputs/FormTextField';
import { useCampusRegion } from '@/components/map/useCampusRegion';
import { useThemedPlanOverlay } from '@/components/map/useThemedPlanOverlay';
import { createSelectedMarker } from '@/components/map/useVenueMarkers';
import { formatDegrees, parseCoordinate } from '@/lib/map/coordinates';

import { BuildingSuggestions } from './BuildingSuggestions';
import { CoordinatePicker } from './CoordinatePicker';
import { DegreesField } from './DegreesField';
import { EditorScreen } from './EditorScreen';
import { createTextRules } from './fieldRules';

const MAX_NOTES_LENGTH = 500;
const FIELD_RULES = {
  name: createTextRules(120, 'Enter a name.'),
  building: createTextRules(120),
  floor: createTextRules(40),
  notes: createTextRules(MAX_NOTES_LENGTH),
};
const EMPTY_VALUES = { name: '', building: '', floor: '', lat: '', lng: '', notes: '' };
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

type VenueFormValues = typeof EMPTY_VALUES;

// The coordinates are not rounded, so that a room stays on the same pin as its neighbours.
function getFormValues({ name, building, floor, lat, lng, notes }: Venue): VenueFormValues {
  return { name, building, floor, lat: String(lat), lng: String(lng), notes };
}

export function VenueForm({
  venue,
  venues,
}: {
  venue: Venue | undefined;
  venues: readonly Venue[];
}): ReactElement {
  const showToast = useToast();
  const overlay = useThemedPlanOverlay();
  const campusRegion = useCampusRegion(venues);
  const saveMutation = useSaveVenueMutation(venue?.id);
  const deleteMutation = useDeleteVenueMutation();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: venue ? getFormValues(venue) : EMPTY_VALUES,
  });
  const [building, latText, lngText] = useWatch({ control, name: ['building', 'lat', 'lng'] });
  const coordinate = parseCoordinate(latText, lngText);

  function setCoordinateTexts(lat: string, lng: string): void {
    setValue('lat', lat, EDIT_OPTIONS);
    setValue('lng', lng, EDIT_OPTIONS);
  }

  function copyBuilding(neighbour: Venue): void {
    const { lat, lng } = getFormValues(neighbour);
    setValue('building', neighbour.building, EDIT_OPTIONS);
    if (!coordinate) setCoordinateTexts(lat, lng);
  }

  function saveVenue(values: VenueFormValues): void {
    if (!coordinate) return;
    saveMutation.mutate(
      { ...values, lat: coordinate.latitude, lng: coordinate.longitude },
      { onSuccess: () => showToast('Venue saved') },
    );
  }

  return (
    <EditorScreen
      noun="venue"
      existing={venue}
      hasChanges={formState.isDirty}
      saveMutation={saveMutation}
      deleteMutation={deleteMutation}
      onSave={handleSubmit(saveVenue)}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        rules={FIELD_RULES.name}
      />
      <View className="gap-1">
        <FormTextField
          control={control}
          name="building"
          label="Building"
          placeholder="Optional"
          autoCapitalize="words"
          rules={FIELD_RULES.building}
        />
        {building !== venue?.building && (
          <BuildingSuggestions venues={venues} typedBuilding={building} onSelect={copyBuilding} />
        )}
      </View>
      <FormTextField
        control={control}
        name="floor"
        label="Floor"
        placeholder="Optional"
        rules={FIELD_RULES.floor}
      />
      <Field label="Tap the map to place the pin">
        <CoordinatePicker
          accessibilityLabel="Venue position"
          coordinates={coordinate ? [coordinate] : []}
          campusRegion={campusRegion}
          markers={coordinate ? [createSelectedMarker(coordinate, 'Venue pin')] : []}
          overlay={overlay}
          heightRatio={0.32}
          onPick={({ latitude, longitude }) =>
            setCoordinateTexts(formatDegrees(latitude), formatDegrees(longitude))
          }
        />
      </Field>
      <FieldRow>
        <DegreesField control={control} name="lat" axis="latitude" label="Latitude" />
        <DegreesField control={control} name="lng" axis="longitude" label="Longitude" />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label="Directions"
        hint="Optional. How does a visitor get here from the entrance?"
        multiline
        characterLimit={MAX_NOTES_LENGTH}
        rules={FIELD_RULES.notes}
      />
    </EditorScreen>
  );
}

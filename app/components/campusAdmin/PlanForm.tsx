import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSavePlanBoundsMutation, type PlanImage } from '@/api/campusPlan';
import { getErrorMessage } from '@/api/errorMessages';
import type { Venue } from '@/api/venues';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToast } from '@/components/feedback/useToast';
import { FormScreen } from '@/components/layout/FormScreen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useCampusRegion } from '@/components/map/useCampusRegion';
import { useFormExit } from '@/components/navigation/useFormExit';
import { formatDegrees, type Coordinate } from '@/lib/map/coordinates';
import { suggestPlanBounds } from '@/lib/map/planBounds';
import type { Bounds } from '@/lib/map/regions';

import { CAMPUS_ERROR_MESSAGES } from './errorMessages';
import { PlanActions } from './PlanActions';
import { PlanCornerFields } from './PlanCornerFields';
import { formatBounds, parseBounds, type BoundsTexts, type PlanCorner } from './planCorners';
import { PlanPreview } from './PlanPreview';

interface PlanFormProps {
  image: PlanImage;
  savedBounds: Bounds | null;
  venues: readonly Venue[];
}

export function PlanForm({ image, savedBounds, venues }: PlanFormProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const campusRegion = useCampusRegion(venues);
  const saveMutation = useSavePlanBoundsMutation();
  const { control, formState, getValues, handleSubmit, reset, setValue, trigger } = useForm({
    defaultValues: formatBounds(
      savedBounds ?? (campusRegion && suggestPlanBounds(campusRegion, image)),
    ),
  });
  const [north, south, east, west] = useWatch({
    control,
    name: ['north', 'south', 'east', 'west'],
  });
  const texts = { north, south, east, west };
  useFormExit(formState.isDirty);

  function moveCorner(corner: PlanCorner, { latitude, longitude }: Coordinate): void {
    setValue(corner.latitudeEdge, formatDegrees(latitude), { shouldDirty: true });
    setValue(corner.longitudeEdge, formatDegrees(longitude), { shouldDirty: true });
    if (parseBounds(getValues())) void trigger();
  }

  function saveBounds(values: BoundsTexts): void {
    const bounds = parseBounds(values);
    if (!bounds) return;
    saveMutation.mutate(bounds, {
      onSuccess: () => {
        reset(values, { keepValues: true });
        showToast('The plan is on the map');
      },
    });
  }

  return (
    <FormScreen
      header={<StackHeader title="Campus plan" onBack={navigation.goBack} />}
      footer={
        <>
          {saveMutation.error && (
            <Notice
              tone="danger"
              message={getErrorMessage(saveMutation.error, CAMPUS_ERROR_MESSAGES)}
            />
          )}
          <Button
            label="Save corners"
            isLoading={saveMutation.isPending}
            onPress={handleSubmit(saveBounds)}
          />
        </>
      }
    >
      {!savedBounds && (
        <Notice isAnnounced={false} message="People see the plan once you save its corners." />
      )}
      <PlanPreview
        image={image}
        texts={texts}
        venues={venues}
        campusRegion={campusRegion}
        onCornerPick={moveCorner}
      />
      <PlanCornerFields control={control} />
      <PlanActions image={image} />
    </FormScreen>
  );
}

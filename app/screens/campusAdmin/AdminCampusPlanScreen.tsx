import { useNavigation } from '@react-navigation/native';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import type { ReactElement } from 'react';

import { useCampusPlanQuery } from '@/api/campusPlan';
import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { useVenuesQuery } from '@/api/venues';
import { PlanForm } from '@/components/campusAdmin/PlanForm';
import { usePlanUpload } from '@/components/campusAdmin/usePlanUpload';
import { EmptyPage } from '@/components/feedback/EmptyPage';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { MapSkeleton } from '@/components/map/MapSkeleton';

function PlanUploadPrompt(): ReactElement {
  const upload = usePlanUpload();
  return (
    <ScrollContent className="">
      {upload.errorMessage && (
        <Notice tone="danger" className="mx-page" message={upload.errorMessage} />
      )}
      <EmptyState
        icon={MapTrifoldIcon}
        title="Put your own plan on the map"
        message="Choose a JPEG, PNG or WebP image of up to 10 MB, with north at the top. Only your school can see it."
        action={{
          label: 'Choose image',
          icon: UploadSimpleIcon,
          isLoading: upload.isPending,
          onPress: upload.chooseImage,
        }}
      />
    </ScrollContent>
  );
}

function MapDisabledState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyPage
      icon={MapTrifoldIcon}
      tone="neutral"
      title="The map is turned off"
      message="Turn it on to manage the campus plan."
      action={{ label: 'Open features', onPress: () => navigation.navigate('AdminFeatures') }}
    />
  );
}

export function AdminCampusPlanScreen(): ReactElement {
  const navigation = useNavigation();
  const isMapEnabled = hasFeature(useCurrentUser(), 'map');
  const planQuery = useCampusPlanQuery();
  const venuesQuery = useVenuesQuery();
  // The form suggests corners around the venues, so it waits for them.
  const plan = venuesQuery.isPending ? undefined : planQuery.data;

  if (isMapEnabled && plan?.image) {
    return (
      <PlanForm image={plan.image} savedBounds={plan.bounds} venues={venuesQuery.data ?? []} />
    );
  }
  return (
    <Screen>
      <StackHeader title="Campus plan" onBack={navigation.goBack} />
      {isMapEnabled ? (
        <QueryState query={{ ...planQuery, data: plan }} skeleton={<MapSkeleton />}>
          {() => <PlanUploadPrompt />}
        </QueryState>
      ) : (
        <MapDisabledState />
      )}
    </Screen>
  );
}

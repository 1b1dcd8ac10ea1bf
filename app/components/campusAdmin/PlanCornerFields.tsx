import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldRow } from '@/components/inputs/FieldRow';
import { findBoundsProblem } from '@/lib/map/planBounds';

import { DegreesField } from './DegreesField';
import { parseBounds, PLAN_CORNERS, type BoundsTexts } from './planCorners';

function findEdgeProblem(edge: keyof BoundsTexts, texts: BoundsTexts): string | undefined {
  const bounds = parseBounds(texts);
  const problem = bounds && findBoundsProblem(bounds);
  return problem?.edge === edge ? problem.message : undefined;
}

export function PlanCornerFields({ control }: { control: Control<BoundsTexts> }): ReactElement {
  return (
    <View className="gap-4">
      {PLAN_CORNERS.map(({ value, label, latitudeEdge, longitudeEdge }) => (
        <FieldRow key={value}>
          <DegreesField
            control={control}
            name={latitudeEdge}
            axis="latitude"
            label={`${label} latitude`}
            findConflict={(texts) => findEdgeProblem(latitudeEdge, texts)}
          />
          <DegreesField
            control={control}
            name={longitudeEdge}
            axis="longitude"
            label={`${label} longitude`}
            findConflict={(texts) => findEdgeProblem(longitudeEdge, texts)}
          />
        </FieldRow>
      ))}
    </View>
  );
}

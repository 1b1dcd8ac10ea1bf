import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { ListGroup } from '@/components/layout/ListGroup';

import { Skeleton, SkeletonBlock } from './Skeleton';

interface ListSkeletonProps {
  /** `cards` has the layout of event cards, `rows` that of a ListGroup. */
  variant?: 'cards' | 'rows';
  rowCount?: number;
}

export function ListSkeleton({ variant = 'cards', rowCount = 5 }: ListSkeletonProps): ReactElement {
  const isCards = variant === 'cards';
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} className="flex-row items-center gap-3 p-3">
      <SkeletonBlock className={isCards ? 'h-[76px] w-[76px]' : 'h-10 w-10'} />
      <View className="flex-1 gap-2.5">
        {isCards && <SkeletonBlock className="h-3 w-2/5" />}
        <SkeletonBlock className={index % 2 === 0 ? 'h-4 w-4/5' : 'h-4 w-3/5'} />
        <SkeletonBlock className="h-3 w-1/2" />
      </View>
    </View>
  ));
  return (
    <Skeleton className="gap-3 px-page pt-3">
      {isCards ? (
        rows.map((row) => (
          <Card key={row.key} padding="none">
            {row}
          </Card>
        ))
      ) : (
        <ListGroup>{rows}</ListGroup>
      )}
    </Skeleton>
  );
}

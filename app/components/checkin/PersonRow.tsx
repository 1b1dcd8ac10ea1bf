import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { useIsLargeText } from '@/theme/fontScale';

/** A ListRow whose `action` moves under the name at large font scales, where it would break the name. */
export function PersonRow({ action, ...rowProps }: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <ListRow {...rowProps} action={!isLargeText && action} />
      {isLargeText && action ? <View className="px-3 pb-3">{action}</View> : null}
    </>
  );
}

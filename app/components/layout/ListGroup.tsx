import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

interface ListGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's share of a group's outline, so that a virtualized list looks like one group. */
export function ListGroupItem({ index, rowCount, children }: ListGroupItemProps): ReactElement {
  const topClassName = index === 0 ? 'rounded-t-card' : '';
  const bottomClassName = index === rowCount - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View
      className={`border-x border-t border-outline bg-surface ${topClassName} ${bottomClassName}`}
    >
      {children}
    </View>
  );
}

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** Each direct child is a row. */
  children: ReactNode;
  className?: string;
}

export function ListGroup({
  title,
  footnote,
  children,
  className = '',
}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={`gap-2 ${className}`}>
      {title ? (
        <Text role="heading" variant="eyebrow" tone="primary">
          {title}
        </Text>
      ) : null}
      <View>
        {rows.map((row, index) => (
          <ListGroupItem key={row.key} index={index} rowCount={rows.length}>
            {row}
          </ListGroupItem>
        ))}
      </View>
      {footnote ? (
        <Text variant="supporting" tone="tertiary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

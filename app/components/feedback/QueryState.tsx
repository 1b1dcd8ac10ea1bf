import type { ReactNode } from 'react';

import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, even if stale, or else its offline, error or loading state. */
export function QueryState<Data>({ children, ...props }: QueryStateProps<Data>): ReactNode {
  const { data } = props.query;
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}

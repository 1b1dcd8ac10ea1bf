export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Follows `nextCursor` to the end, for a list that must be complete offline. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

/** Spread into `useInfiniteQuery` after `queryFn`; `pageParam` is then the cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
};

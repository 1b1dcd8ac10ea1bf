/** Several pages' worth, so that an outdated page cannot displace the latest one's IDs. */
const MAX_SEEN_ID_COUNT = 200;

interface DatedRow {
  id: string;
  createdAt: string;
}

/**
 * IDs, not a timestamp: a row that commits late can be older than one that was already seen.
 */
export interface SeenNotifications {
  ids: string[];
  /** Rows up to this time were on later pages. A deletion can move them to the first. */
  backlogUntilMs: number;
}

/** Returns nothing for the first page after sign-in, when `seen` is null. */
export function selectUnseenRows<Row extends DatedRow>(
  rows: readonly Row[],
  seen: SeenNotifications | null,
): Row[] {
  if (seen === null) return [];
  return rows.filter(
    ({ id, createdAt }) => !seen.ids.includes(id) && Date.parse(createdAt) > seen.backlogUntilMs,
  );
}

export function addSeenPage(
  seen: SeenNotifications | null,
  page: { items: readonly DatedRow[]; nextCursor: string | null },
): SeenNotifications {
  const oldestRow = page.nextCursor === null ? undefined : page.items.at(-1);
  const ids = new Set([...page.items.map(({ id }) => id), ...(seen?.ids ?? [])]);
  return {
    ids: [...ids].slice(0, MAX_SEEN_ID_COUNT),
    backlogUntilMs: Math.max(
      seen?.backlogUntilMs ?? 0,
      oldestRow ? Date.parse(oldestRow.createdAt) : 0,
    ),
  };
}

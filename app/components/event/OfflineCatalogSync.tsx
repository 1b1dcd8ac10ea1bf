import { useCategoriesQuery } from '@/api/categories';
import { useVenuesQuery } from '@/api/venues';

/** Caches the venues and categories after sign-in, so they work offline before a screen asks. */
export function OfflineCatalogSync(): null {
  useVenuesQuery();
  useCategoriesQuery();
  return null;
}

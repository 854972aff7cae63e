import { useLocation } from 'react-router';

/**
 * Returns a function that appends the current search, filters, sort order and view to a path.
 * A scarf's URL needs them: they decide its neighbours and whether it is unlocked.
 */
export function useQueryPath(): (pathname: string) => string {
  const { search } = useLocation();
  return (pathname) => pathname + search;
}

import { useState } from 'react';
import { space } from '../../theme';

export const bodyPadding = {
  paddingHorizontal: space.margin,
  paddingTop: space.small,
  paddingBottom: space.section,
};

/** The spinner follows the person's pull alone, not reads in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

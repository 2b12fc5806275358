import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../lib/device';

export function useSubscription() {
  const { subscriptionSource } = useDevice();
  return useQuery({ queryKey: ['/subscription'], queryFn: () => subscriptionSource.get(), staleTime: 0 });
}

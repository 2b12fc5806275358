import { useEffect, useState } from 'react';

const doubleTapMilliseconds = 300;

export const outlastDoubleTap = () =>
  new Promise<void>((resolve) => setTimeout(resolve, doubleTapMilliseconds));

/** False for a moment after mounting, for a button that appears under a finger that may tap twice. */
export function useIsPastDoubleTap(): boolean {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsPast(true), doubleTapMilliseconds);
    return () => clearTimeout(timer);
  }, []);
  return isPast;
}

const outOfViewMilliseconds = 2000;

/** The camera repeats every code that is in view. One that was read counts again only after it has been away. */
export function createSightings() {
  const lastSeenAt = new Map<string, number>();
  const isInView = (code: string) => Date.now() - (lastSeenAt.get(code) ?? 0) <= outOfViewMilliseconds;

  return {
    isRepeat(code: string) {
      if (!isInView(code)) return false;
      lastSeenAt.set(code, Date.now());
      return true;
    },
    markRead(code: string) {
      for (const earlier of lastSeenAt.keys()) if (!isInView(earlier)) lastSeenAt.delete(earlier);
      lastSeenAt.set(code, Date.now());
    },
    /** For when the camera has been off or pointed elsewhere, and the customer hasn't moved. */
    assumeStillInView() {
      for (const code of lastSeenAt.keys()) lastSeenAt.set(code, Date.now());
    },
  };
}

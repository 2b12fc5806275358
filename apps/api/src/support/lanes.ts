/** Lets this many pieces of work run at once in the process. The rest wait in the order that they came. */
export function createLanes(count: number) {
  let freeLanes = count;
  const waiting: (() => void)[] = [];

  return async function inLane<Result>(work: () => Promise<Result>): Promise<Result> {
    if (freeLanes > 0) freeLanes--;
    else await new Promise<void>((resume) => waiting.push(resume));
    try {
      return await work();
    } finally {
      const resumeNext = waiting.shift();
      if (resumeNext) resumeNext();
      else freeLanes++;
    }
  };
}

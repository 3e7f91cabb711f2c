export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after the other, in the order in which they were handed in. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = succeeds(result);
    return result;
  };
}

export function succeeds(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

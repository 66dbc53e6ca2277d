/** Makes a queue: each job given to it starts once the one before has settled. */
export function oneAtATime() {
  let previous: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>) => {
    const result = previous.then(job, job);
    previous = result;
    return result;
  };
}

import { createContext, runInContext } from 'node:vm';
import { mapValues, memoize } from 'es-toolkit';
import * as z from 'zod';

/** What the worklets Babel plugin attaches to each worklet. */
const compiledWorklet = z.object({
  __initData: z.object({ code: z.string() }),
  __closure: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]).default([]),
});

/**
 * Rebuilds a worklet from its compiled source in an empty runtime, as another thread does on a
 * phone. It throws if the worklet reaches a function that is not one, or is defined below it.
 */
export function runAsWorklet<Args extends unknown[], Result>(
  worklet: (...args: Args) => Result,
): (...args: Args) => Result {
  const runtime = createContext();
  const copy = (value: unknown): unknown => (typeof value === 'function' ? rebuild(value) : value);
  const rebuild = memoize((original: object) => {
    const { __initData, __closure } = compiledWorklet.parse({ ...original });
    const closure = Array.isArray(__closure) ? __closure.map(copy) : mapValues(__closure, copy);
    return runInContext(`(${__initData.code})`, runtime).bind({ __closure: closure });
  });
  return rebuild(worklet);
}

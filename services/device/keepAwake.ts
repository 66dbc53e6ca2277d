import type { Phone } from '../Services';

type KeepAwakeLibrary = { activateKeepAwake(): void; deactivateKeepAwake(): void };

/** The phone has one switch, and a screen may ask for it before the last one has let go. */
export function createKeepAwake(library: KeepAwakeLibrary): Phone['keepAwake'] {
  let requestCount = 0;

  return function keepAwake() {
    requestCount += 1;
    library.activateKeepAwake();

    return function release() {
      requestCount -= 1;
      if (requestCount === 0) library.deactivateKeepAwake();
    };
  };
}

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` when the current test ends, before the ones that were registered earlier. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

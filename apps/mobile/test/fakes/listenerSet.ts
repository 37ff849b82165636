export function createListenerSet<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
  };
}

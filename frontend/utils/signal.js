/** Something to listen to. `subscribe` returns the function that stops listening. */
export function createSignal() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values) => listeners.forEach((listener) => listener(...values)),
  };
}

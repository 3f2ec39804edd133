export function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    async refresh() {},
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

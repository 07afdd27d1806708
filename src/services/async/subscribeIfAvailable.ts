/** For events that the app can work without: an exception from `subscribe` must not cost the pilot the timer. */
export function subscribeIfAvailable(subscribe: () => () => void): () => void {
  try {
    return subscribe();
  } catch {
    return () => undefined;
  }
}

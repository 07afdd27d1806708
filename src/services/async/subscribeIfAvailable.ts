/** For optional events. If `subscribe` throws, the caller continues with an unsubscribe function that does nothing. */
export function subscribeIfAvailable(subscribe: () => () => void): () => void {
  try {
    return subscribe();
  } catch {
    return () => undefined;
  }
}

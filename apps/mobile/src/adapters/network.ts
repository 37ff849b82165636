export interface Network {
  sendRequest(request: Request): Promise<Response>;
  /**
   * Calls `listener` with the system's connectivity flag, now and on each change. The flag is a hint: the API may
   * answer while it is false. Returns the unsubscribe function.
   */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

/** `unreachable` means that the phone has a network link on which the API does not answer. */
export type NetworkStatus = 'online' | 'unreachable' | 'disconnected';

export interface Connectivity {
  /** Calls `listener` with the current status and on each change. Returns the unsubscriber. */
  watchNetworkStatus(listener: (status: NetworkStatus) => void): () => void;
}

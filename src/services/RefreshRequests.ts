/** Requests from Swift to run a refresh. Swift keeps the app running until they are acknowledged. */
export interface RefreshRequests {
  addRequestListener(listener: () => void): void;
  getRequestIds(): Promise<string[]>;
  acknowledgeRequests(requestIds: string[]): Promise<void>;
}

/** Small things that only the operating system can do. */
export interface System {
  /** A random UUID. */
  newId(): string;
  isOnline(): Promise<boolean>;
  copyText(text: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /**
   * Reports going to the background and coming back, until the returned function is called.
   * True can come twice in a row, as after a call that only covered the app.
   */
  onForegroundChange(listener: (inForeground: boolean) => void): () => void;
}

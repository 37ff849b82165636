export interface Device {
  createUuid(): string;
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  getRegionCode(): string | null;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Calls `listener` each time the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
  /** Deletes every remote image from memory and disk. */
  clearImageCache(): Promise<void>;
  hideSplashScreen(): void;
  /** Prefixes of the links that open the app, such as `carspotting://`. */
  linkPrefixes: string[];
  /** Resolves to the link that started the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each link that opens the running app. Returns the unsubscribe function. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}

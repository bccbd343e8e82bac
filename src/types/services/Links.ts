export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** The URL's scheme must be declared in the native projects. */
  canOpenUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

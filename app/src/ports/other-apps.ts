export interface OtherApps {
  /** Opens the system browser, or the app that owns the address. */
  open(url: string): Promise<void>;
  share(text: string): Promise<void>;
}

export interface OtherApps {
  /** Opens the system browser, or the app that owns the address. */
  open(url: string): Promise<void>;
  share(text: string): Promise<void>;
  /** Offers `text` as a file in the share sheet. Resolves when the user dismisses the sheet, too. */
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

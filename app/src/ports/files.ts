/** The app's own copies of picked media. They go by name, because iOS moves the folder at each upgrade. */
export interface Files {
  keep(sourceUri: string, name: string): Promise<void>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  uriOf(name: string): string;
  /** What XMLHttpRequest takes to send the file without it passing through JavaScript. */
  asRequestBody(name: string): Promise<object>;
}

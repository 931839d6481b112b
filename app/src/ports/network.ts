export interface Network {
  /** Calls back when the connection may have come or gone. It is only a hint. Returns a way to stop. */
  onChange(listener: () => void): () => void;
}

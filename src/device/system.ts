/** The radio's view, used only as a hint to try the server again. */
export interface Connectivity {
  subscribe(listener: (connected: boolean) => void): () => void;
}

export interface Locale {
  /** ISO 639 codes, the preferred one first. */
  languages: string[];
  /** An ISO 3166 code. */
  region: string;
}

/** The system's share sheet. Backing out of it is not a failure. */
export interface Share {
  text(message: string): Promise<void>;
  file(file: { uri: string; name: string; mime: string }): Promise<void>;
}

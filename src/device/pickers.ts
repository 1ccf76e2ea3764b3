export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Adds the file to a multipart upload. */
  appendTo(form: FormData, field: string): void;
  /** Removes the copy that picking made, never the user's own file. */
  discard(): Promise<void>;
}

/** Each gives `null` when the user backs out, and may fail with `permission_denied`. */
export interface Pickers {
  /** A photo, already scaled down and compressed. */
  photo(source: 'camera' | 'library'): Promise<PickedFile | null>;
  /** A PDF, JPG or PNG file. */
  document(): Promise<PickedFile | null>;
}

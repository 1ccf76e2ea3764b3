import type { ComponentType } from 'react';

export interface ViewerProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Each fills the space that it is given. */
export interface Viewers {
  /** An outside page, over HTTPS alone, with no cookie or token of ours. */
  WebPage: ComponentType<ViewerProps>;
  /** A PDF file that is already on the phone. */
  Pdf: ComponentType<ViewerProps>;
}

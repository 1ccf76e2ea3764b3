import type { Language } from '../../contract/schooling';

/** The phone's own speech engine. */
export interface Speech {
  hasVoice(language: Language): Promise<boolean>;
  /** Settles once the text is spoken or stopped. A `rate` of 1 is the usual pace. */
  speak(text: string, options: { language: Language; rate: number }): Promise<void>;
  stop(): void;
}

import { createStore } from 'zustand/vanilla';
import { Failure } from '../../contract/errors';
import type { Language } from '../../contract/schooling';
import type { Speech } from '../device/speech';

interface Reading {
  text: string;
  /** The sentence being spoken, or the one to carry on from. */
  place: number;
  playing: boolean;
}

function sentencesOf(text: string): string[] {
  return text
    .replace(/([.!?…]) +/g, '$1\n')
    .split('\n')
    .filter(sentence => sentence.trim());
}

/** Reads one text aloud at a time. Android's engine can't pause, so it goes sentence by sentence. */
export class Reader {
  readonly state = createStore<Reading>(() => ({ text: '', place: 0, playing: false }));
  private turn = 0;

  constructor(
    private readonly speech: Speech,
    private readonly rate: () => number,
  ) {}

  async play(text: string, language: Language): Promise<void> {
    this.pause();
    const { turn } = this;
    const paused = this.state.getState();
    this.state.setState({ text, place: paused.text === text ? paused.place : 0, playing: true });
    try {
      if (!(await this.speech.hasVoice(language))) throw new Failure('voice_missing');
      for (const sentence of sentencesOf(text).slice(this.state.getState().place)) {
        if (turn !== this.turn) return;
        await this.speech.speak(sentence, { language, rate: this.rate() }).catch(() => {
          // Android also lists voices that need a connection or a download.
          if (turn === this.turn) throw new Failure('voice_missing');
        });
        if (turn !== this.turn) return;
        this.state.setState(({ place }) => ({ place: place + 1 }));
      }
      this.state.setState({ place: 0 });
    } finally {
      if (turn === this.turn) this.state.setState({ playing: false });
    }
  }

  pause(): void {
    this.turn++;
    if (this.state.getState().playing) this.speech.stop();
    this.state.setState({ playing: false });
  }
}

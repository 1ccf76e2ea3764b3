import { createStore } from 'zustand/vanilla';
import type { Quiz } from '../../contract/api/modules';
import { MINUTE, SECOND } from '../../contract/time';
import type { Clock } from '../device/clock';
import type { LocalStore } from '../offline/localStore';
import { timeLeft, withTimePassed, type Paper } from '../offline/paper';
import { beginSitting } from '../offline/sitting';
import { inBackground } from '../utils/inBackground';

type HandIn = (paper: Paper) => Promise<void>;

function isOver(paper: Paper): boolean {
  return paper.closed || timeLeft(paper) === 0;
}

/** Runs the timers of a user's mock exams, and hands each in at zero, whatever is on screen. */
export class ExamRoom {
  /** By quiz id. */
  readonly state = createStore<Record<string, Paper>>(() => ({}));
  private readonly tickedAt = new Map<string, number>();
  private timer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly store: LocalStore,
    private readonly clock: Clock,
    private readonly handIn: HandIn,
  ) {}

  async load(): Promise<void> {
    for (const paper of await this.store.values<Paper>()) inBackground(this.keep(paper));
  }

  begin(quiz: Quiz, version: number, minutes: number): Promise<void> {
    const questions = quiz.questions.map(({ id, correct }) => ({ id, correct }));
    const begunAt = this.clock.now();
    return this.keep({
      ...beginSitting(quiz, version, begunAt),
      title: quiz.title,
      begunAt,
      allowedMs: minutes * MINUTE,
      flagged: [],
      questions,
    });
  }

  async change(quizId: string, edit: (paper: Paper) => Paper): Promise<void> {
    const paper = this.state.getState()[quizId];
    if (paper) await this.keep(paper, edit);
  }

  submit(quizId: string): Promise<void> {
    return this.change(quizId, paper => ({ ...paper, closed: true }));
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  private async keep(before: Paper, edit?: (paper: Paper) => Paper): Promise<void> {
    const { id, quizId } = before;
    const ticks = this.clock.ticks();
    const timed = isOver(before)
      ? before
      : withTimePassed(before, this.clock.now(), ticks - (this.tickedAt.get(id) ?? ticks));
    const paper = edit && !isOver(timed) ? edit(timed) : timed;
    this.tickedAt.set(id, ticks);
    this.state.setState({ [quizId]: paper });
    this.timer ??= setInterval(() => this.tick(), SECOND);
    // Saved even when over: a killed app must not reopen a paper whose attempt is already queued.
    await this.store.set({ [quizId]: paper });
    if (!isOver(paper)) return;
    await this.handIn(paper);
    this.state.setState(({ [quizId]: _done, ...open }) => open, true);
    await this.store.remove([quizId]);
  }

  private tick(): void {
    const papers = Object.values(this.state.getState());
    if (papers.length === 0) this.stop();
    papers.forEach(paper => inBackground(this.keep(paper)));
  }
}

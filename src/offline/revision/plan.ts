import type { Outline } from '../../../contract/api/modules';
import { quizIdOf } from '../../../contract/rules/outline';
import type { Download } from '../library';
import { dueDay, masteryOf, recall, type Memories } from './memory';

/** About ten minutes. */
export const DAILY_ITEMS = 15;
export const SECONDS_PER_ITEM = 40;
const UNBEGUN_MASTERY = 0.8;

/** A question or a flashcard that is on the phone. */
export interface Item {
  id: string;
  /** Its quiz, or its studio set. */
  parentId: string;
}

export interface PlannedItem extends Item {
  why: 'mistake' | 'due' | 'new';
}

export interface Situation {
  /** The downloads that this user studies. */
  downloads: Pick<Download, 'lessons' | 'items'>[];
  flashcards: Item[];
  memories: Memories;
  isCompleted(lessonId: string): boolean;
  today: number;
  revisedToday: number;
  examDay?: number;
}

export interface Plan {
  items: PlannedItem[];
  nextLesson?: Outline['lessons'][number];
  /** The pace that would finish the downloaded modules before the exam. */
  lessonsPerWeek?: number;
}

interface Opening {
  lesson: Outline['lessons'][number];
  unseen: Item[];
}

/** Settles ties in the same way on every phone. */
function byId(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/**
 * The lessons with unseen questions: the next one of each module, from the least well known module
 * on, then the ones after. Within a module, a lesson that was read goes first.
 */
function openingsOf({ downloads, memories, today, isCompleted }: Situation): Opening[] {
  return downloads
    .flatMap(({ lessons, items }) => {
      const unseen = items.filter(({ id }) => !memories.has(id));
      const seenIds = items.map(({ id }) => id).filter(id => memories.has(id));
      // A module not yet begun waits until the others are known.
      const mastery = seenIds.length > 0 ? masteryOf(seenIds, memories, today) : UNBEGUN_MASTERY;
      return lessons
        .map(lesson => ({
          lesson,
          unseen: unseen.filter(({ parentId }) => parentId === quizIdOf(lesson.id)),
        }))
        .filter(opening => opening.unseen.length > 0)
        .sort((a, b) => Number(isCompleted(b.lesson.id)) - Number(isCompleted(a.lesson.id)))
        .map((opening, turn) => ({ ...opening, turn, mastery }));
    })
    .sort((a, b) => a.turn - b.turn || a.mastery - b.mastery || byId(a.lesson.id, b.lesson.id));
}

/** The latest mistakes, then what is due, then something new: never more than one day's load. */
export function planDay(situation: Situation): Plan {
  const { downloads, flashcards, memories, today, examDay, revisedToday } = situation;
  const due = [...downloads.flatMap(download => download.items), ...flashcards]
    .flatMap(item => {
      const memory = memories.get(item.id);
      return memory && dueDay(memory, examDay) <= today
        ? [{ item, memory, urgency: memory.missed ? memory.lastDay : -recall(memory, today) }]
        : [];
    })
    .sort((a, b) => b.urgency - a.urgency || byId(a.item.id, b.item.id))
    .slice(0, DAILY_ITEMS)
    .map(({ item, memory }): PlannedItem => ({ ...item, why: memory.missed ? 'mistake' : 'due' }));

  const openings = openingsOf(situation);
  const fresh = [
    ...flashcards
      .filter(({ id }) => !memories.has(id))
      .sort((a, b) => byId(a.parentId, b.parentId)),
    ...openings.flatMap(opening => opening.unseen),
  ].map((item): PlannedItem => ({ ...item, why: 'new' }));
  const lessonsLeft = downloads
    .flatMap(download => download.lessons)
    .filter(({ id }) => !situation.isCompleted(id)).length;
  return {
    items: [...due, ...fresh].slice(0, Math.max(DAILY_ITEMS - revisedToday, 0)),
    nextLesson: openings[0]?.lesson,
    lessonsPerWeek: examDay && Math.ceil(lessonsLeft / Math.max((examDay - today) / 7, 1)),
  };
}

export const studioKinds = ['flashcards', 'exercises', 'drill'] as const;
export const drillLevels = ['beginner', 'intermediate', 'advanced'] as const;
export type StudioKind = (typeof studioKinds)[number];

/** In credits. */
export const studioCosts: Record<StudioKind, number> = { flashcards: 1, exercises: 2, drill: 1 };

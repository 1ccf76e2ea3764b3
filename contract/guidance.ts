/** Realistic, investigative, artistic, social, enterprising, conventional. */
export const interestThemes = ['R', 'I', 'A', 'S', 'E', 'C'] as const;
export const trackKinds = ['general', 'technical', 'apprenticeship', 'university'] as const;
export const offerTypes = ['job', 'internship'] as const;
export const opportunityTypes = ['career', ...offerTypes, 'abroad', 'vae'] as const;
export const offerLevels = ['none', 'BEPC', 'BAC', 'L', 'M'] as const;

export type InterestTheme = (typeof interestThemes)[number];
export type OpportunityType = (typeof opportunityTypes)[number];

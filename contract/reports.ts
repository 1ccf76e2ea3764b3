/** What users can report, and the reasons that they can give. */
export const reportReasons = {
  message: ['harassment', 'sexual', 'scam', 'other'],
  answer: ['wrong', 'harmful', 'other'],
  content: ['wrong', 'typo', 'unclear'],
} as const;

export type ReportKind = keyof typeof reportReasons;
export type ReportReason<Kind extends ReportKind = ReportKind> =
  (typeof reportReasons)[Kind][number];

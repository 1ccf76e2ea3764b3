/** Whose a piece of queued work is, and its place in their history. */
export interface Stamp {
  id: string;
  userId: string;
  seq: number;
  /** When it was done, on the server's clock. */
  at: Date;
}

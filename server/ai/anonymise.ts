import { fold } from '../../contract/rules/text';
import type { UserRow } from '../db/schema/accounts';

/** The model never gets the user's name or a contact, even one that they typed. */
export function anonymise(typed: string, { name }: UserRow): string {
  const names = fold(name)
    .split(' ')
    .filter(word => word.length > 2);
  return typed
    .replace(/[^\s@]{1,64}@[^\s@]+|\+?\d(?:[\s.]?\d){7,}|\d+(?:-\d+){3,}/g, '…')
    .replace(/\p{L}+/gu, word => (names.includes(fold(word)) ? '…' : word));
}

import { loadContent } from '../../server/content/load';
import { scratchDatabase } from './database';

/** Loads the real content once. Each test file works on a copy. */
export default async function setup({ provide }) {
  const template = await scratchDatabase();
  await loadContent(template.db, 'content');
  await template.pool.end();
  provide('template', template.name);
  return template.drop;
}

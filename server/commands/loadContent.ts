import { runOnDatabase } from '../command';
import { loadContent } from '../content/load';

await runOnDatabase(async db => {
  const publication = await loadContent(db, process.argv[2] ?? 'content');
  const counts = Object.entries(publication).map(([outcome, ids]) => `${ids.length} ${outcome}`);
  return `Modules: ${counts.join(', ')}`;
});

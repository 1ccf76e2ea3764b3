import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openHome, see, tap, type } from './openApp';

test('A catalogue on its way shows a skeleton', async () => {
  const { server } = await openHome();
  server.routes['GET /modules'] = () => new Promise(() => {});
  await tap('Maths');
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeBusy();
});

test('A search with no results offers to clear the filters', async () => {
  await openHome();
  await tap('Open the catalogue');
  await type('Search for a course', 'astronomie');
  await see('No results');
  await tap('Clear the filters');
  await see('Les fractions');
});

test('A catalogue that the server fails to give names the cause, and can be tried again', async () => {
  const { server } = await openHome();
  const mend = server.refuse('GET /modules', 'database_unavailable');
  await tap('Maths');
  await see(/can’t reach its database/);
  mend();
  await tap('Try again');
  await see('Les fractions');
});

test('A lesson that is not on the phone says "Needs connection", then opens by itself', async () => {
  const { server } = await openHome();
  await tap('Open the catalogue');
  await tap('Les fractions');
  await see('Contents');
  server.reachable = false;
  await tap('Start');
  await see('Needs connection');
  await see('Offline');

  server.reachable = true;
  await see('On partage en deux parts égales.');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('A download on a full disk says so, and leads to the downloads', async () => {
  const { device } = await openHome();
  await tap('Open the catalogue');
  await tap('Les fractions');
  device.disk.fill();
  await tap('Download · 12 kB');
  await see(/storage is full/);
  await tap('Manage downloads');
  await see('No downloads');
});

test('A download is found by a search offline, and can be removed', async () => {
  const { server } = await openHome();
  await tap('Open the catalogue');
  await tap('Les fractions');
  await tap(/^Download/);
  await see('Available offline');
  await tap('Back');

  server.reachable = false;
  await type('Search for a course', 'MOITIE');
  await see('Offline');
  await see('Les fractions');

  await tap('Back');
  await tap('Me', 'tab');
  await tap('Downloads');
  await tap('Remove “Les fractions”');
  await tap('Remove from the phone');
  await see('No downloads');
});

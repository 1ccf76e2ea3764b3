import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { trackKinds } from '../../contract/guidance';
import { readGuidance } from '../../server/content/guidance/read';
import { formatProblems } from '../../server/content/problems';
import { sampleCurriculum } from './fixture';

function contentWithSlip(file, from, to) {
  const sample = sampleCurriculum();
  cpSync('content/guidance', join(sample.folder, 'guidance'), { recursive: true });
  sample.replace(`../guidance/${file}`, from, to);
  return sample.folder;
}

test('The guidance is sound, and has tracks of every kind and careers in every sector', () => {
  const problems = [];
  const { tracks, careers, sectors, abroad, vae } = readGuidance('content', problems);
  expect(problems).toEqual([]);
  expect(tracks.length).toBeGreaterThanOrEqual(20);
  expect(new Set(tracks.map(track => track.kind))).toEqual(new Set(trackKinds));
  expect(careers.length).toBeGreaterThanOrEqual(60);
  expect(sectors.length).toBeGreaterThanOrEqual(12);
  expect(new Set(careers.map(career => career.sector)).size).toBe(sectors.length);
  expect(abroad.length).toBeGreaterThanOrEqual(6);
  expect(vae.map(guide => guide.id)).toEqual(['vae']);
});

test('content:check fails on a career that names a missing track, and gives the line', () => {
  const folder = contentWithSlip('careers/health.yaml', '[medecine-pharmacie', '[medecine');
  const { status, stderr } = spawnSync('npm', ['run', 'content:check', '--', folder], {
    encoding: 'utf8',
  });
  expect(stderr).toMatch(/health\.yaml:\d\d: There is no track "medecine"/);
  expect(status).toBe(1);
});

test.each([
  [
    'a track that leads to no career',
    'careers/food.yaml',
    /cuisine-hotellerie/g,
    'bac-gestion',
    /cuisine-hotellerie\.yaml:1: No career names this track/,
  ],
  [
    'careers in no sector',
    'sectors.yaml',
    'id: health',
    'id: care',
    /health\.yaml:1: There is no sector "health"/,
  ],
  [
    'a career with a track’s id',
    'careers/health.yaml',
    'id: medecin',
    'id: enseignement',
    /health\.yaml:1: .*id/,
  ],
  [
    'two VAE items with one id',
    'vae.yaml',
    'id: vae-diplome',
    'id: vae-conseil',
    /vae\.yaml:\d+: .*id/,
  ],
  [
    'a missing translation',
    'tracks/enseignement.yaml',
    /^ {2}en: .*\n/m,
    '',
    /enseignement\.yaml:2: .*Missing/,
  ],
  [
    'an address without HTTPS',
    'abroad/etudier-au-ghana.yaml',
    'https:',
    'http:',
    /ghana\.yaml:\d+: .*url/,
  ],
])('The check finds %s', (_, file, from, to, report) => {
  const problems = [];
  readGuidance(contentWithSlip(file, from, to), problems);
  expect(formatProblems(problems)).toMatch(report);
  expect(problems).toHaveLength(1);
});

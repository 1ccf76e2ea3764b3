import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { z } from 'zod';
import { findRepeats, problemAt, type Passage, type Problem } from '../problems';
import { readYaml, type YamlFile } from '../yamlFile';
import {
  abroadFile,
  careersFile,
  sectorsFile,
  trackFile,
  vaeFile,
  type GuidanceSource,
} from './schemas';

/** Gives nothing for a content folder that has no guidance. */
export function readGuidance(
  contentFolder: string,
  problems: Problem[],
): GuidanceSource | undefined {
  const folder = join(contentFolder, 'guidance');
  if (!existsSync(folder)) return undefined;
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();
  const nameOf = (path: string): string => basename(path, '.yaml');
  const pathsOf = (part: string): string[] =>
    paths.filter(path => new RegExp(`^${part}([/\\\\][^.].*)?\\.yaml$`).test(path));

  function read<Schema extends z.ZodType>(
    part: string,
    schema: Schema,
  ): (YamlFile<z.output<Schema>> & { name: string })[] {
    if (pathsOf(part).length === 0)
      problems.push({ file: join(folder, part), line: 1, message: 'Missing' });
    return pathsOf(part).flatMap(path => {
      const file = readYaml(join(folder, path), schema, problems);
      if (!/^[a-z0-9-]+$/.test(nameOf(path)))
        problems.push({
          file: join(folder, path),
          line: 1,
          message: 'Name the file with a-z, 0-9 and hyphens',
        });
      return file ? [{ ...file, name: nameOf(path) }] : [];
    });
  }

  const [sectorFiles, trackFiles, careerFiles] = [
    read('sectors', sectorsFile),
    read('tracks', trackFile),
    read('careers', careersFile),
  ];
  const [abroadFiles, vaeFiles] = [read('abroad', abroadFile), read('vae', vaeFile)];
  const named = <Value>({
    value,
    name,
  }: {
    value: Value;
    name: string;
  }): Value & { id: string } => ({ ...value, id: name });
  const source = {
    sectors: sectorFiles.flatMap(file => file.value),
    tracks: trackFiles.map(named),
    careers: careerFiles.flatMap(file =>
      file.value.map(career => ({ ...career, sector: file.name })),
    ),
    abroad: abroadFiles.map(named),
    vae: vaeFiles.map(named),
  };

  const trackIds = pathsOf('tracks').map(nameOf);
  for (const { name, value, placeOf } of careerFiles) {
    if (!source.sectors.some(({ id }) => id === name))
      problems.push(problemAt(placeOf(), `There is no sector "${name}"`));
    value.forEach((career, index) => {
      const unknown = career.tracks.filter(track => !trackIds.includes(track));
      problems.push(
        ...unknown.map(track =>
          problemAt(placeOf(index, 'tracks'), `There is no track "${track}"`),
        ),
      );
    });
  }
  const deadEnds = trackFiles.filter(
    ({ name }) => !source.careers.some(career => career.tracks.includes(name)),
  );
  problems.push(
    ...deadEnds.map(file => problemAt(file.placeOf(), 'No career names this track')),
    ...findRepeats('id', sectorFiles.flatMap(listedIds)),
    ...findRepeats(
      'id',
      vaeFiles.flatMap(({ value, placeOf }) =>
        value.items.map(({ id }, index) => ({ ...placeOf('items', index, 'id'), text: id })),
      ),
    ),
    ...findRepeats('id', [
      ...[...trackFiles, ...abroadFiles, ...vaeFiles].map(file => ({
        ...file.placeOf(),
        text: file.name,
      })),
      ...careerFiles.flatMap(listedIds),
    ]),
  );
  return source;
}

function listedIds({ value, placeOf }: YamlFile<{ id: string }[]>): Passage[] {
  return value.map(({ id }, index) => ({ ...placeOf(index, 'id'), text: id }));
}

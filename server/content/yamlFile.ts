import { isNode, isScalar, LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import { readText } from './files';
import { problemAt, type Passage, type Place, type Problem } from './problems';

export interface YamlFile<Value> {
  value: Value;
  /** Where a value is, or else the nearest thing that should hold it. */
  placeOf(...path: PropertyKey[]): Place;
  /** A text for learners to read. It is a problem if YAML altered what was typed. */
  passageAt(...path: PropertyKey[]): Passage;
}

/** Every scalar reaches the schema as the text typed, so `007` and `no` stay as they are. */
export function readYaml<Schema extends z.ZodType>(
  file: string,
  schema: Schema,
  problems: Problem[],
): YamlFile<z.output<Schema>> | undefined {
  const source = readText(file, problems);
  if (source === undefined) return;
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { schema: 'failsafe', lineCounter, prettyErrors: false });

  function placeAt(offset = 0): Place {
    return { file, line: Math.max(1, lineCounter.linePos(offset).line) };
  }

  function placeOf(...path: PropertyKey[]): Place {
    const node = document.getIn(path, true);
    if (isNode(node)) return placeAt(node.range?.[0]);
    return path.length ? placeOf(...path.slice(0, -1)) : placeAt();
  }

  const passageAt = (...path: PropertyKey[]): Passage => {
    const node = document.getIn(path, true);
    if (!isScalar(node) || !node.range) throw new Error(`No text at ${path.join('.')} in ${file}`);
    const [start, end] = node.range;
    const place = placeAt(start);
    const isBlock = node.type?.startsWith('BLOCK');
    if (node.type === 'PLAIN' && /^[ \t]+#/.test(source.slice(end))) {
      problems.push(problemAt(place, 'The text is cut at "#": write it as a >- block'));
    }
    if (node.type === 'QUOTE_DOUBLE' && /\$.*(?<!\\)\\[a-z]/is.test(source.slice(start, end))) {
      problems.push(problemAt(place, 'Double quotes break TeX: write the text as a >- block'));
    }
    return { file, line: place.line + (isBlock ? 1 : 0), text: String(node.value).trim() };
  };

  const errors = [...document.errors, ...document.warnings].map(({ pos, message }) => ({
    offset: pos[0],
    message,
  }));
  visit(document, {
    Alias(_, { range }) {
      errors.push({ offset: range?.[0] ?? 0, message: 'A value starts with "*"' });
    },
  });
  // Later errors mostly follow from the first.
  if (errors[0]) {
    const advice = 'Text that holds ": " or starts with punctuation goes in a >- block';
    const { offset, message } = errors[0];
    problems.push(problemAt(placeAt(offset), `Bad YAML: ${message}. ${advice}`));
    return;
  }

  const parsed = schema.safeParse(document.toJS(), {
    error: issue => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (parsed.success) return { value: parsed.data, placeOf, passageAt };
  for (const issue of parsed.error.issues) {
    const unknownKey = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const field = issue.path.findLast(key => typeof key === 'string');
    const message = field ? `${field}: ${issue.message}` : issue.message;
    problems.push(problemAt(placeOf(...issue.path, ...unknownKey), message));
  }
}

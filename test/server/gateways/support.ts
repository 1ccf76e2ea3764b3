import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createAdaptorServer } from '@hono/node-server';
import { onTestFinished } from 'vitest';
import { z } from 'zod';
import { listen } from '../../support/listen';

export const TODAY = Date.parse('2030-03-04T10:00:00Z');
export const BUYER = '0b0f6a52-7f0e-4c56-9d0c-3f4f1c2a8e11';

/** Spellings that would reach another address, or the same purchase under a second name. */
export const strayIds = id => [
  '',
  '.',
  '..',
  '%2e%2e',
  `x/../${id}`,
  `x\\..\\${id}`,
  `${id}/`,
  `${id}?a`,
  `${id}#a`,
  `${id} `,
  `${id}\n`,
  `${id}=`,
  `${id}:consume`,
  '\ud800',
];

export const parsed = (shape, environment) => z.object(shape).parse(environment);

export function testClock() {
  let time = TODAY;
  return { now: () => new Date(time), advance: milliseconds => (time += milliseconds) };
}

/** Finalizers run between turns of the event loop, and each may free more. */
export async function collectGarbage() {
  setFlagsFromString('--expose-gc');
  for (let turn = 0; turn < 3; turn++) {
    await setImmediate();
    runInNewContext('gc')();
  }
  await setImmediate();
}

export function fileOf(contents) {
  const directory = mkdtempSync(join(tmpdir(), 'lonsira-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'file'), contents);
  return join(directory, 'file');
}

/** Serves a Hono app for one test. A response that `intercept` gives replaces the app's. */
export async function serve(api) {
  const fetch = async (request, env) => {
    const line = `${request.method} ${env.incoming.url}`;
    service.requests.push(line);
    return (await service.intercept(line)) || api.fetch(request, env);
  };
  const service = {
    ...(await listen(createAdaptorServer({ fetch }))),
    requests: [],
    intercept() {},
  };
  onTestFinished(service.close);
  return service;
}

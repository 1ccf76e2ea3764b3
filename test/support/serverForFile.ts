import { afterAll, beforeAll, inject } from 'vitest';
import { TestServer } from './testServer';

/** A server with the real content, for all the tests of a file. */
export function serverForFile(options) {
  const server = new TestServer();
  beforeAll(async () => void (await server.start({ template: inject('template'), ...options })));
  afterAll(() => server.stop());
  return server;
}

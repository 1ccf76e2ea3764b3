import { expect, test } from 'vitest';
import { demoSchool, DemoSchoolPlatform } from '../../dev/server/demo/schoolPlatform';
import { createSchool } from '../../server/schools/schools';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('one use of the demo school doesn’t lock another out', async () => {
  await createSchool(server.ctx, demoSchool);
  const connect = () => DemoSchoolPlatform.connect(server.ctx, server.url);
  for (const platform of [await connect(), await connect()])
    expect(await platform.call('GET', '/links')).toEqual({ items: [] });
});

import { expect, test } from 'vitest';
import { appStore, appStoreSettings } from '../../../server/gateways/appStore';
import { googlePlay, googlePlaySettings } from '../../../server/gateways/googlePlay';
import { mtnMomo, mtnMomoSettings } from '../../../server/gateways/mtnMomo';
import { s3Store, s3StoreSettings } from '../../../server/gateways/s3Store';
import { fileOf, parsed, testClock } from './support';

const shape = {
  ...appStoreSettings,
  ...googlePlaySettings,
  ...mtnMomoSettings,
  ...s3StoreSettings,
};
const build = (factory, environment) => factory(parsed(shape, environment), testClock().now);

test('With no settings there is no client', () => {
  for (const factory of [appStore, googlePlay, mtnMomo, s3Store])
    expect(build(factory, {})).toBeUndefined();
});

test.each([
  [['GOOGLE_PLAY_KEY_FILE'], googlePlay, { GOOGLE_PLAY_PACKAGE: 'a' }],
  [
    ['APP_STORE_KEY_FILE', 'APP_STORE_ROOT_FILE'],
    appStore,
    { APP_STORE_BUNDLE_ID: 'a', APP_STORE_ISSUER_ID: 'b', APP_STORE_KEY_ID: 'c' },
  ],
  [['MTN_GN_API_USER', 'MTN_GN_SUBSCRIPTION_KEY'], mtnMomo, { MTN_GN_API_KEY: 'a' }],
  [['S3_URL', 'S3_BUCKET'], s3Store, { S3_ACCESS_KEY: 'a', S3_SECRET_KEY: 'b' }],
])('Half a set-up names %j', (missing, factory, environment) => {
  const message = missing.map(name => `${name}: is missing`).join('\n');
  expect(() => build(factory, environment)).toThrow(new Error(message));
});

test('A broken key file, or a key given in place of its path, is named and not quoted', () => {
  for (const GOOGLE_PLAY_KEY_FILE of [
    fileOf('secret'),
    fileOf('{"client_email":"a","private_key":"secret"}'),
    '{"private_key":"secret"}',
  ])
    expect(() => build(googlePlay, { GOOGLE_PLAY_PACKAGE: 'a', GOOGLE_PLAY_KEY_FILE })).toThrow(
      /^GOOGLE_PLAY_KEY_FILE: must be the path of a readable JSON key$/,
    );
});

test.each([
  ['S3_URL', 'http://user:secret@127.0.0.1'],
  ['S3_BUCKET', 'secret/..'],
  ['MTN_URL', 'secret'],
  ['MTN_CI_SUBSCRIPTION_KEY', 'secret\nkey'],
])('A malformed %s is refused and not quoted', (name, value) => {
  expect(() => parsed(shape, { [name]: value })).toThrow(name);
  expect(() => parsed(shape, { [name]: value })).not.toThrow('secret');
});

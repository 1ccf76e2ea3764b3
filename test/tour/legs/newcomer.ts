import { REQUEST_ID_HEADER } from '../../../contract/errors';
import { DEMO_STUDENT_NUMBER, demoSchool } from '../../../dev/server/demo/schoolPlatform';
import { newNumber } from '../../support/testServer';
import { LONG_NAME } from '../scenery';

export async function signUp(me) {
  const number = newNumber();
  await me.tap('account.comfort');
  for (const aid of me.variant.aids) await me.pick('switch', `account.aids.${aid}`);
  await me.stop('comfort');
  await me.open('common.close', 'welcome');
  await me.peek('account.country', 'countries');
  await me.type('account.phone', '12');
  await me.open('account.sendCode', 'wrong-number');
  await me.type('account.phone', number);
  await me.tap('account.sendCode');
  await me.phone.text('Dev outbox').click();
  await me.stop('code');
  await me.type('account.code.label', me.server.lastCode(number));
  await me.type('account.name', LONG_NAME);
  await me.pick('radio', 'account.roles.candidate');
  await me.stop('setup-role');
  await me.tap('common.continue');
  await me.pick('radio', /^BEPC/);
  await me.stop('setup-level');
  await me.open('common.continue', 'setup-comfort');
  await me.tap('account.setup.finish');
  await me.stop('first-home', 'home.catalogue.title');
}

export async function emptyStates(me) {
  await me.tap('common.subjects.mixed');
  await me.visit(/^BEPC blanc 2/, 'too-few-credits');
  await me.type('learning.catalogue.search', 'zzz');
  await me.stop('no-result', 'common.noResult');
  await me.back();

  await me.pick('tab', 'common.tabs.Guidance');
  await me.visit('guidance.saved.title', 'no-saved');
  await me.visit('guidance.path.title', 'no-path');

  await me.pick('tab', 'common.tabs.School');
  await me.stop('no-school');
  await me.tap('school.link.enterCode');
  await me.type('school.schoolCode', 'NULLE');
  await me.type('school.studentNumber', `${DEMO_STUDENT_NUMBER}1`);
  await me.open('common.confirm', 'unknown-school');
  await me.peek('common.back', 'leave-form');
  await me.type('school.schoolCode', demoSchool.code);
  await me.tap('common.confirm');
  await me.stop('pending-school', 'school.link.pending');

  await me.pick('tab', 'common.tabs.Chat');
  await me.visit('chat.support', 'no-message');
  await me.visit('chat.blocks.title', 'no-blocked');

  await me.pick('tab', 'common.tabs.Me');
  await me.stop('long-name');
  await me.visit('revision.progress.title', 'no-progress');
  await me.visit('me.downloads.title', 'no-download');
  await me.visit('money.credits', 'no-credit');
}

export async function failures(me) {
  await me.page.route('**/api/referrals*', route =>
    route.fulfill({
      status: 500,
      headers: { [REQUEST_ID_HEADER]: 'tour' },
      json: { error: { code: 'unexpected' } },
    }),
  );
  await me.visit('money.referrals.title', 'server-error');

  await me.phone.goOffline();
  await me.tap('me.security');
  await me.visit('me.devices.title', 'offline-page');
  await me.back();
  await me.open(new RegExp(LONG_NAME), 'edit-profile');
  await me.pick('radio', /^Bac/);
  await me.tap('common.save');
  await me.peek('me.signOut.title', 'sign-out');
  await me.pick('tab', 'common.tabs.Chat');
  await me.visit('chat.support', 'offline-chat');
  await me.pick('tab', 'common.tabs.Learn');
  await me.stop('offline-home');
  await me.pick('button', 'me.unsent.waiting', { count: 1 });
  await me.stop('unsent-work');
}

export async function children(me) {
  await me.stop('children', /Awa Démo/);
  await me.open(/Awa Démo/, 'child');
  await me.pick('button', 'school.trimester', { number: 1 });
  await me.stop('child-report-card');
  await me.back(2);
  await me.visit('school.children.add', 'add-child');
}

export async function family(me) {
  await me.pick('tab', 'common.tabs.Learn');
  await me.stop('parent-home');
  await me.peek('home.selector', 'profiles');
  await me.pick('tab', 'common.tabs.Me');
  await me.stop('me');
  await me.open('family.title', 'family');
  await me.visit('family.add', 'add-profile');
  await me.back();
}

export async function security(me) {
  await me.open('me.security', 'security');
  await me.visit('account.email', 'contact');
  await me.visit('me.devices.title', 'devices');
  await me.open('me.deletion.title', 'deletion');
  await me.peek('me.deletion.title', 'deletion-question');
  await me.back();
  await me.open('family.pin.title', 'pin');
  await me.type('family.pin.choose', '2468');
  await me.type('family.pin.repeat', '2468');
  await me.phone.see(me.say('family.pin.saved'));
  await me.phone.restart();
  me.requests.clear();
  await me.stop('lock', 'family.pin.enter');
}

export async function tutoring(me) {
  await me.tap('home.catalogue.open');
  await me.open(/^Réussir à l.université/, 'university-module');
  await me.tap('chat.tutoring.enrol', 'chat.tutoring.title', 'chat.tutoring.book');
  await me.phone.see(me.say('chat.firstMessage'));
  await me.open('common.back', 'tutoring');
  await me.back(3);
}

export async function opportunities(me) {
  await me.pick('tab', 'common.tabs.Guidance');
  await me.open('guidance.lists.career', 'sectors');
  await me.open(/^(Santé|Health)/, 'careers');
  await me.open(/^(Infirmier|Nurse)/, 'career');
  await me.back(3);
  await me.visit('guidance.lists.abroad', 'abroad');
  await me.visit('guidance.types.vae', 'vae');
  await me.open('guidance.lists.job', 'jobs');
  await me.open(/^Aide-comptable/, 'offer');
  await me.page.route('https://example.com/', route => route.fulfill({ body: 'Aide-comptable' }));
  await me.visit('guidance.openOffer', 'browser');
  await me.tap('guidance.saved.add');
  await me.back(2);
  await me.visit('guidance.saved.title', 'saved');
}

export async function ai(me) {
  await me.open('ai.coach.title', 'coach');
  await me.tap('ai.coach.starters.student.b');
  await me.stop('coach-answer', 'ai.label');
  me.server.standIns.model.failing = true;
  await me.type('ai.coach.yourQuestion', me.say('ai.coach.starters.student.a'));
  await me.tap('chat.send');
  await me.stop('coach-failure', 'errors.ai_failed');
  await me.back();
  me.server.standIns.model.failing = false;

  await me.tap('ai.studio.title');
  await me.visit('ai.studio.kinds.drill', 'drill-order');
  await me.tap('ai.studio.kinds.flashcards');
  await me.type('ai.studio.topic', 'La variance');
  await me.stop('cards-order');
  await me.tap('ai.studio.generate', 'common.confirm');
  await me.visit('ai.cards.turn', 'flashcard');
  await me.stop('studio');
  await me.back();
}

export async function chat(me) {
  await me.pick('tab', 'common.tabs.Chat');
  await me.stop('chat');
  await me.open(/^Licence 1/, 'thread');
  await me.pick('button', 'chat.report.message', { name: 'Sɛnami' });
  await me.stop('report');
  await me.tap('common.close');
  await me.visit('chat.groups.details', 'group');
  await me.back();
}

export async function money(me) {
  await me.pick('tab', 'common.tabs.Me');
  await me.open('money.credits', 'credits');
  await me.visit('money.buy.title', 'buy-credits');
  await me.back();
  await me.open('money.referrals.title', 'referrals');
  await me.open('money.withdraw.title', 'withdraw');
  await me.pick('radio', /^Moov/);
  await me.type('money.withdraw.amount', '2000');
  await me.open('common.continue', 'withdraw-check');
  await me.open('common.confirm', 'withdrawals');
}

import { interestItems } from '../../../contract/rules/interests';

const answer = me =>
  me.page.locator('[role=radio]:visible, [role=checkbox]:visible').first().click();

export async function lessons(me) {
  await me.open('home.catalogue.open', 'catalogue');
  await me.peek('common.subject', 'filter');
  await me.open(/^Mathématiques 3e/, 'module');
  await me.tap('learning.download.start');
  await me.phone.see(me.say('learning.download.complete'));
  await me.tap(/Thalès/);
  await me.stop('lesson', 'learning.lesson.markComplete');
  await me.tap('learning.lesson.markComplete', 'learning.lesson.takeQuiz');
  await answer(me);
  await me.stop('quiz');
  while (await me.phone.control(me.say('common.next')).isVisible()) {
    await me.tap('common.next');
    await answer(me);
  }
  await me.tap('learning.quiz.submit');
  await me.stop('result', 'learning.result.sent');
  await me.back(3);
}

export async function revision(me) {
  await me.phone.seeNo(new RegExp(`^${me.say('learning.lesson.completed')}$`));
  await me.stop('home');
  await me.tap('revision.start');
  await answer(me);
  await me.tap('revision.check');
  await me.stop('correction', 'learning.quiz.seeLesson');
  await me.back();
  await me.open('revision.progress.title', 'progress');
  await me.visit('revision.notebook.title', 'mistakes');
  await me.visit('learning.attempts.title', 'attempts');
  await me.back();
}

export async function mockExam(me) {
  await me.tap('common.subjects.mixed');
  await me.open(/^BEPC blanc 2/, 'locked-module');
  await me.peek('money.unlock', 'cost');
  await me.back();
  await me.tap(/^BEPC blanc 1/);
  await me.open('exam.sit', 'exam-instructions');
  await me.tap('exam.begin');
  await answer(me);
  await me.open('exam.flag', 'exam');
  await me.tap('exam.grid');
  await me.open('exam.submit', 'exam-grid');
  await me.tap('exam.submitAnyway');
  await me.stop('exam-result', 'exam.byTopic');
  await me.open('common.back', 'exam-module');
  await me.back(2);
}

export async function guidance(me) {
  await me.pick('tab', 'common.tabs.Guidance');
  await me.stop('guidance');
  await me.open('guidance.quiz.title', 'questionnaire');
  for (const [index] of interestItems.entries()) await me.tap(`guidance.quiz.likings.${index % 3}`);
  await me.stop('suggestions');
  await me.open('guidance.quiz.allTracks', 'tracks');
  await me.open(new RegExp(me.say('guidance.tracks.kinds.technical')), 'track');
  await me.tap('guidance.tracks.try');
  await answer(me);
  await me.stop('path');
  await me.open('guidance.path.arrange', 'path-editing');
  await me.peek('guidance.path.add', 'new-step');
  await me.back(4);
  await me.stop('guidance-with-path');
}

export async function school(me) {
  await me.pick('tab', 'common.tabs.School');
  await me.stop('school');
  await me.visit(new RegExp(me.say('school.card.title')), 'id-card');
  await me.pick('button', 'school.trimester', { number: 1 });
  await me.stop('report-card');
  await me.visit('school.openPdf', 'file');
  await me.back();
  await me.tap('school.parents.title');
  await me.visit('school.parents.issue', 'parents');
  await me.peek('files.add', 'upload');
}

export async function settings(me) {
  await me.pick('tab', 'common.tabs.Me');
  await me.visit('me.downloads.title', 'downloads');
  await me.visit('me.display', 'display');
  await me.visit('help.title', 'help');
  await me.visit('legal.privacy.title', 'privacy');
}

import { readFileSync } from 'node:fs';
import { demoUsers } from '../../dev/server/demo/people';
import { emptyStates, failures, signUp } from './legs/newcomer';
import { children, family, security } from './legs/parent';
import { guidance, lessons, mockExam, revision, school, settings } from './legs/pupil';
import { staff } from './legs/staff';
import { ai, chat, money, opportunities, tutoring } from './legs/student';
import { setScene } from './scenery';
import { Visitor } from './visitor';

const signIn = who => me => me.phone.signIn(demoUsers[who].phone);

function onPhone(...walks) {
  return async tour => {
    const me = await Visitor.open(tour);
    try {
      for (const walk of walks) await walk(me);
    } finally {
      await me.phone.close();
    }
    if (me.phone.errors.length > 0) throw new Error(me.phone.errors.join('\n'));
  };
}

const legs = {
  newcomer: onPhone(signUp, emptyStates, failures),
  pupil: onPhone(signIn('pupil'), lessons, revision, mockExam, guidance, school, settings),
  student: onPhone(signIn('student'), tutoring, opportunities, ai, chat, money),
  parent: onPhone(signIn('parent'), children, family, security),
  staff,
};

/** Walks all the legs at once, calling `inspect` at each stop. It fails if a route is missed. */
export async function takeTour({ browser, server, variant }, inspect) {
  const missed = new Set(
    readFileSync('src/navigation/routes.ts', 'utf8').match(/(?<=^ {2})(?!Tabs)\w+(?=:)/gm),
  );
  await setScene(server, variant);
  const outcomes = await Promise.allSettled(
    Object.entries(legs).map(([leg, walk]) => {
      let number = 0;
      async function onStop(name, page) {
        // The navigator ends the page's title with the route's name.
        missed.delete((await page.title()).split(' ').at(-1));
        await inspect(page, { leg, name, number: ++number });
      }
      return walk({ browser, server, variant, onStop });
    }),
  );
  const errors = outcomes.flatMap(outcome => outcome.reason ?? []);
  if (errors.length > 0) throw new AggregateError(errors, 'The tour was cut short');
  if (missed.size > 0) throw new Error(`The tour missed ${[...missed].join(', ')}`);
}

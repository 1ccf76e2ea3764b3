import { expect, test } from 'vitest';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { phonesForFile } from '../support/phonesForFile';
import {
  childrenOf,
  formOf,
  linkedFamily,
  reportCard,
  School,
  signUpParent,
} from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

test('Acceptance 8: Parent view', async () => {
  const [school, pupil] = [await School.open(server), await server.signUp()];
  await school.sendRecords();
  await school.sendRecords({ studentNumber: '00418', name: 'Issa Zongo', mark: 7 });
  await school.linkPupil(pupil);
  await pupil.call('POST /documents', formOf({ file: new File([samplePdf('')], 'Journal.pdf') }));
  const [hers, parents] = [await phones.of(pupil), await phones.of(await signUpParent(server))];
  const othersBusiness = /Issa|7\/20|Journal|Parent access|Add a document|Unlink/;

  await hers.tab('Student area');
  await hers.tap('Parent access');
  await hers.tap('Make a code for a parent');
  await parents.tap('Add child');
  await parents.type('School code', school.code);
  await parents.type('Child link code', await hers.text(/^[A-Z0-9]{8}$/).textContent());
  await parents.tap('Confirm');

  await parents.see('Awa Traoré');
  expect(await parents.text(othersBusiness).count()).toBe(0);
  await parents.tap(/Awa Traoré/);
  await parents.see('Certificat de scolarité');
  expect(await parents.text(othersBusiness).count()).toBe(0);
  await parents.tap('Term 1');
  await parents.see('Mathématiques');
  await parents.see('12/20');

  await hers.tap('Back');
  await hers.tap(/Parent access.*Mariam Traoré/);
  await hers.tap('Revoke');
  await hers.see('will lose access');
  await hers.tap('Revoke');
  await hers.see('No parent linked');

  await parents.tap('Back');
  await parents.see('no longer available');
  await parents.tap('Back');
  await parents.see('Follow your children’s schooling');
  expect(await parents.text(/Awa|12\/20/).count()).toBe(0);
});

test('a parent opens on each child’s photo, average, arrow and absences', async () => {
  const { school, parent } = await linkedFamily(server);
  await school.sendRecords({ studentNumber: '00418', name: 'Issa Traoré' });
  await school.linkParent(parent, '00418');
  await school.send(
    'report-cards',
    reportCard({ term: 'T2', subjects: [], average: 7, scale: 10 }),
    reportCard({ term: 'T2', average: 9.5, studentNumber: '00418' }),
  );
  const phone = await phones.of(parent);
  await phone.control('Awa Traoré', 'img').waitFor();
  expect(await phone.control(/Awa/).innerText()).toMatch(/7\/10\s+average going up\s+1\s+absence/);
  expect(await phone.control(/Issa/).innerText()).toMatch(/9\.5\/20\s+average going down/);
});

test('a parent stops following a child', async () => {
  const { parent } = await linkedFamily(server);
  const phone = await phones.of(parent);
  await phone.tap(/Awa Traoré/);
  await phone.tap('Stop following');
  await phone.see('You will need a new code');
  await phone.tap('Stop following');
  await phone.see('Follow your children’s schooling');
  expect(await childrenOf(parent)).toEqual([]);
});

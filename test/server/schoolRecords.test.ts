import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { linkedFamily, recordsOf, reportCard, School } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const studentNumber = '00417';
const rejection = (position, reason) => ({ position, reason: expect.stringMatching(reason) });

test('records sent before the pupil links are there once she does', async () => {
  const { pupil, reportKey, documentKey, photoKey } = await linkedFamily(server);
  expect(await recordsOf(pupil)).toMatchObject({
    reportCards: [{ year: '2026-2027', term: 'T1', average: 12, fileKey: reportKey }],
    attendance: { present: 0, absent: 1, late: 0 },
    documents: [
      { title: 'Certificat de scolarité', mime: 'application/pdf', fileKey: documentKey },
    ],
    card: { name: 'Awa Traoré', className: '3e B', photoKey },
  });
});

test('averages are computed oldest first, and the school’s own prevails, even a 0', async () => {
  const { school, pupil } = await linkedFamily(server);
  const marks = (...list) => list.map(mark => ({ name: 'Devoir', mark }));
  await school.send(
    'report-cards',
    reportCard({ term: 'T3', average: 0 }),
    reportCard({ term: 'T2', average: '11,75' }),
    reportCard({ term: 'T1', subjects: marks('absent', null) }),
    reportCard({ year: '2025-2026', term: 'T3', subjects: marks(12, 'absent', 14) }),
  );
  const { reportCards } = await recordsOf(pupil);
  expect(reportCards.map(card => card.average)).toEqual([13, null, 11.75, 0]);
});

test('sending again corrects each kind of record and never duplicates', async () => {
  const { school, pupil } = await linkedFamily(server);
  const { documentKey } = await school.sendRecords({ name: 'Awa S. Traoré' });
  const { latestMisses } = (await recordsOf(pupil)).attendance;
  const respelt = reportCard({ studentNumber: ' 00417', year: '2026/27', term: '1er trimestre' });
  await Promise.all([
    school.send('report-cards', { ...respelt, average: 16 }),
    school.send('report-cards', reportCard(), { ...respelt, average: 16 }),
    school.send(
      'attendance',
      ...latestMisses.map(day => ({ ...day, studentNumber, status: 'late' })),
    ),
  ]);
  expect(await recordsOf(pupil)).toMatchObject({
    reportCards: [{ average: 16 }],
    attendance: { absent: 0, late: latestMisses.length },
    documents: [{ fileKey: documentKey }],
    card: { name: 'Awa S. Traoré' },
  });
});

test('bad rows are reported by position and reason, and hold up no other', async () => {
  const { school, pupil } = await linkedFamily(server);
  const remark = '<b>Bien</b> "l’élève" \\ $1';
  const items = [
    reportCard({ subjects: [{ name: 'SVT', mark: 21 }] }),
    { studentNumber: '', term: null },
    reportCard({ term: 'T2', remark }),
    reportCard({ studentNumber: ' ' }),
    'Total',
    reportCard({ remark: 'a\0b' }),
    null,
  ];
  expect(await school.call('PUT /school/report-cards', { items })).toEqual({
    saved: 1,
    rejected: [
      rejection(1, /^subjects.*above its scale/),
      rejection(4, /^studentNumber: .*1 to 40/),
      rejection(5, /expected object/),
      rejection(6, /^remark: /),
    ],
  });
  expect((await recordsOf(pupil)).reportCards).toMatchObject([{ average: 12 }, { remark }]);
});

test('a record can’t name another pupil’s file, another school’s, or one of the wrong type', async () => {
  const { school, photoKey, reportKey } = await linkedFamily(server);
  const keys = [
    await school.upload(samplePdf('Issa'), '00418'),
    await (await School.open(server)).upload(samplePdf('Elsewhere')),
    photoKey,
  ];
  const items = keys.map(fileKey => reportCard({ fileKey }));
  expect((await school.call('PUT /school/report-cards', { items })).rejected).toEqual([
    rejection(1, /No such file/),
    rejection(2, /No such file/),
    rejection(3, /must be a PDF/),
  ]);
  const card = { studentNumber, name: 'Awa', className: '3e', validUntil: '2027-08-31' };
  await expect(school.send('student-cards', { ...card, photoKey: reportKey })).rejects.toThrow(
    'must be a JPG or a PNG',
  );
});

test('a batch takes 5,000 rows, and 5,001 or over 1 MiB is refused whole, naming the limit', async () => {
  const school = await School.open(server);
  const put = (length, note) =>
    school.try('PUT /school/attendance', {
      items: Array.from({ length }, (_, index) => ({
        studentNumber: `${index}`,
        date: '2026-10-05',
        status: 'present',
        note,
      })),
    });
  expect((await put(5001)).body.error.message).toContain('5000');
  expect((await put(1, 'x'.repeat(2 ** 20))).body.error.message).toContain('1 MB');
  expect(await server.sql('select from attendance where school_id = $1', school.schoolId)).toEqual(
    [],
  );
  expect((await put(5000)).body).toEqual({ saved: 5000, rejected: [] });
});

test('a file stays while any record names it, and goes with the last', async () => {
  const { school, pupil, reportKey } = await linkedFamily(server);
  const remove = term =>
    school.call('POST /school/removals', { record: 'reportCard', ...reportCard({ term }) });
  await school.send('report-cards', reportCard({ term: 'T2', fileKey: reportKey }));
  await remove('T1');
  expect((await recordsOf(pupil)).reportCards).toMatchObject([{ term: 'T2' }]);
  expect(await pupil.refusal(`GET /files/${reportKey}/link`)).toBeUndefined();
  await remove('T2');
  expect(await pupil.refusal(`GET /files/${reportKey}/link`)).toBe('not_found');
});

test('attendance counts the school year, which starts again on 1 August', async () => {
  const year = server.ctx.now().getUTCFullYear() + 1;
  server.skip(new Date(`${year}-07-31T12:00Z`) - server.ctx.now());
  const { school, pupil } = await linkedFamily(server);
  await school.send(
    'attendance',
    { studentNumber, date: `${year - 1}-07-31`, status: 'absent' },
    { studentNumber, date: `${year - 1}-08-01`, status: 'late' },
    { studentNumber, date: `25/01/${year}`, status: 'Présente' },
  );
  expect((await recordsOf(pupil)).attendance).toEqual({
    present: 1,
    absent: 1,
    late: 1,
    latestMisses: [
      { date: `${year}-07-31`, status: 'absent' },
      { date: `${year - 1}-08-01`, status: 'late' },
    ],
  });
  server.skip(DAY);
  expect((await recordsOf(await server.renew(pupil))).attendance.latestMisses).toEqual([]);
});

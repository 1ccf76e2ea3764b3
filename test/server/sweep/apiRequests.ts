import { randomUUID } from 'node:crypto';
import { QUESTION } from '../../support/ai';
import { reportCard } from '../../support/school';
import { LMD_MODULE } from '../../support/socketThreads';
import { STUDENT_NUMBER as studentNumber } from './world';

function syncWork({ module, lessons: [lesson], quizzes: [{ id: quizId, questions }] }) {
  return [
    { kind: 'pathStep', id: 'new-step', fields: { title: 'Réviser', order: 2 } },
    {
      kind: 'attempt',
      quizId,
      version: module.version,
      choices: questions.map(({ correct }) => correct),
      secondsBeforeEnd: questions.map(() => 5),
      durationSec: 60,
    },
    { kind: 'completion', lessonId: lesson.id },
    { kind: 'review', itemId: questions[0].id, right: true },
    { kind: 'mistake', subjectId: lesson.id, reason: 'wrong', note: 'Faux' },
    {
      kind: 'savedItem',
      id: 'infirmier',
      fields: { type: 'job', title: 'Infirmier', saved: true },
    },
    { kind: 'vaeCheck', id: 'dossier', fields: { done: true } },
    { kind: 'profile', fields: { grade: 8, a11y: { audio: true } } },
  ];
}

/**
 * The input of each API route that takes any, aimed at what the owner has. A list gives each of its
 * forms. Where a proof is asked for, callers bring their own.
 */
export function apiRequests(world, caller) {
  const { owned, classmate, pack, file, callers } = world;
  const { owner, stranger, revoked, school } = callers;
  const identifier = owner.user.phone;
  const code = caller.sentCode ?? '0';
  const debit = expectedCost => ({ requestId: 'second', expectedCost });
  const date = world.server.ctx.now().toISOString();
  const batch = row => ({ body: { items: [{ studentNumber, ...row }] } });

  return {
    'POST /auth/request-code': { body: { identifier } },
    'POST /auth/verify': { body: { identifier, code } },
    'POST /auth/refresh': { body: { refreshToken: caller.refreshToken ?? owner.accessToken } },
    'POST /auth/deleted': { body: { ids: [owner.id] } },
    'PATCH /me': { body: { grade: 8, a11y: { audio: true } } },
    'PUT /me/contact': { body: { identifier, code } },
    'DELETE /me/sessions/:id': { id: owned.session },
    'PUT /me/pin': { body: { pin: '1234' } },
    'POST /me/pin/check': { body: { pin: '1234' } },
    'POST /me/pin/reset': { body: { code } },
    'POST /profiles': { body: { name: 'Fati', role: 'pupil' } },
    'POST /profiles/:id/session': { id: owned.profile },
    'POST /profiles/:id/gift': { id: owned.profile, body: debit(2) },
    'DELETE /profiles/:id': { id: owned.profile },

    'GET /modules/:id': { id: 'bepc-blanc-2' },
    'GET /modules/:id/pack': { id: 'bepc-blanc-2' },
    'GET /modules/:id/media/:key': { id: pack.module.id, key: pack.media[0].key },
    'POST /modules/:id/unlock': { id: 'cep-blanc-2', body: debit(2) },
    'POST /sync': syncWork(pack).map(work => ({
      body: { sentAt: 9000, items: [{ id: randomUUID(), at: 9000, work }] },
    })),
    'GET /exam-dates': { query: { country: 'BF' } },
    'GET /opportunities/:id': { id: world.offerId },
    'POST /coach/ask': { body: { ...debit(0), text: QUESTION } },
    'POST /coach/answers/:id/report': { id: owned.answer, body: { reason: 'wrong' } },
    'POST /studio/sets': [
      { body: { ...debit(1), order: { kind: 'flashcards', topic: 'La digestion' } } },
      { body: { ...debit(2), order: { kind: 'exercises', lessonId: pack.lessons[0].id } } },
      { body: { ...debit(1), order: { kind: 'drill', language: 'en', level: 'beginner' } } },
    ],

    'POST /credits/verify': {
      body: {
        store: 'google',
        productId: 'credits_10',
        transactionId: `dev:${owner.id}:credits_10`,
      },
    },
    'POST /withdrawals': {
      given: "update withdrawals set status = 'paid', operator_reference = 'OM-1'",
      body: { ...world.payout, requestId: 'second' },
    },

    'POST /documents': { form: { file } },
    'DELETE /documents/:id': { id: owned.document },
    'GET /files/:id/link': [{ id: owned.schoolFile }, { id: owned.document }, { id: owned.photo }],
    'GET /files/:id': {
      id: owned.schoolFile,
      query: { token: (caller.fileUrl ?? stranger.fileUrl).split('token=')[1] },
    },
    'POST /school-links': { body: { schoolCode: school.code, studentNumber } },
    'DELETE /school-links/:id': { id: owned.schoolLink },
    'POST /school-links/:id/child-link-code': { id: owned.schoolLink },
    'POST /children': [
      { body: revoked.invitation },
      {
        body: revoked.invitation,
        given:
          "update parent_links set status = 'pending', parent_id = null where status = 'revoked'",
      },
    ],
    'DELETE /parent-links/:id': { id: owned.parentLink },

    'POST /school/links/:id/confirm': {
      id: owned.schoolLink,
      body: { claimCode: world.claimCode },
    },
    'POST /school/links/:id/reject': {
      given: "update school_links set status = 'pending'",
      id: owned.schoolLink,
      body: {},
    },
    'DELETE /school/links/:id': { id: owned.schoolLink },
    'PUT /school/report-cards': batch(reportCard({ studentNumber })),
    'PUT /school/attendance': batch({ date: '2020-01-15', status: 'late' }),
    'PUT /school/student-cards': batch({ name: 'Awa', className: '3e', validUntil: date }),
    'PUT /school/documents': batch({
      reference: 'enrolment',
      title: 'Copie',
      fileKey: owned.schoolFile,
    }),
    'POST /school/removals': [
      { record: 'reportCard', year: '2026-2027', term: 'T1' },
      { record: 'attendance', date },
      { record: 'studentCard' },
      { record: 'document', reference: 'enrolment' },
    ].map(key => ({ body: { studentNumber, ...key } })),
    'POST /school/files': { form: { studentNumber, file } },
    'POST /school/child-link-codes': { body: { studentNumber } },
    'DELETE /school/parent-links/:id': { id: owned.parentLink },

    'GET /threads/:id/messages': { id: owned.support },
    'POST /threads/:id/photos': { id: owned.support, form: { id: 'second', file } },
    'POST /groups': { body: { name: 'Maths' } },
    'POST /groups/join': { body: { code: caller === owner ? owned.groupCode : owned.group } },
    'POST /schools/:id/group': { id: school.schoolId },
    'GET /groups/:id': { id: owned.group },
    'POST /groups/:id/code': { id: owned.group },
    'DELETE /groups/:id/members/:userId': { id: owned.group, userId: owner.id },
    'PUT /blocks/:id': { id: caller === owner ? classmate.id : owner.id },
    'DELETE /blocks/:id': { id: classmate.id },
    'POST /modules/:id/enrolment': { id: LMD_MODULE },
    'GET /modules/:id/slots': { id: LMD_MODULE },
    'POST /slots/:id/booking': { id: owned.slot },
    'DELETE /slots/:id/booking': { id: owned.slot },
  };
}

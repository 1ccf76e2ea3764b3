import { randomUUID } from 'node:crypto';
import { slotForm } from '../../support/socketThreads';

/** Like `apiRequests`, for web pages. No document describes these, so each names all its fields. */
export function pageRequests({ owned, callers, payout, offer, offerId, nextWeek }, caller) {
  const { owner, tutor, admin, school } = callers;
  const identifier = owner.user.phone;
  const code = caller.sentCode ?? '0';
  const query = { cursor: '1000000' };
  const threads = input => [owned.support, owned.tutoring].map(id => ({ id, ...input }));
  const measure = form => ({ id: owner.id, form: { reason: 'Vérifié', ...form } });
  const decision = form => ({ id: owned.withdrawal, form: { status: 'requested', ...form } });

  return {
    'GET /delete-account': { query: { sentTo: 'awa@ecole.example', done: '' } },
    'POST /delete-account': { form: { identifier, country: 'BF' } },
    'POST /delete-account/confirm': { form: { identifier, code, pin: '' } },

    'GET /console/sign-in': { query: { email: admin.email } },
    'POST /console/sign-in': { form: { email: admin.email } },
    'POST /console/verify': { form: { email: admin.email, code } },

    'GET /console/inbox/:id': threads({ query }),
    'GET /console/inbox/:id/photos/:key': threads({ key: owned.photo }),
    'POST /console/inbox/:id/reply': threads({
      form: { messageId: randomUUID(), body: 'Bonjour' },
    }),
    'POST /console/inbox/:id/assign': threads(),
    'POST /console/inbox/:id/close': threads(),
    'GET /console/moderation/:id/photos/:key': { id: owned.messageReport, key: owned.photo },
    'POST /console/moderation/:id/dismiss': { id: owned.messageReport },
    'POST /console/moderation/:id/remove': { id: owned.messageReport },
    'POST /console/moderation/:id/suspend': { id: owned.messageReport },
    'POST /console/mistakes/:id/resolve': { id: owned.contentReport },
    'POST /console/slots': { form: slotForm(nextWeek) },
    'POST /console/slots/:id/remove': { id: owned.slot },

    'POST /console/payouts/:id/approve': { id: owned.withdrawal },
    'POST /console/payouts/:id/take-over': {
      given:
        "update withdrawals set status = 'processing', automatic = true, approved_at = 'epoch'",
      id: owned.withdrawal,
    },
    'POST /console/payouts/:id/settle': decision({ reference: 'OM-1' }),
    'POST /console/payouts/:id/refuse': decision({ reason: 'Numéro fermé' }),
    'POST /console/payouts/record': { form: { ...payout, userId: owner.id, reference: 'OM-2' } },

    'GET /console/users': { query: { q: identifier } },
    'GET /console/users/:id': { id: owner.id },
    'POST /console/users/:id/grant': measure({ requestId: randomUUID(), credits: 5 }),
    'POST /console/users/:id/recover': {
      given: 'update users set former_phone = phone, phone = null',
      ...measure({ email: 'retour@ecole.example' }),
    },
    'POST /console/users/:id/wake': measure(),
    'POST /console/users/:id/suspend': measure(),
    'POST /console/users/:id/reinstate': measure(),

    'GET /console/offers': { query: { ...query, q: 'comptable' } },
    'GET /console/offers/:id': { id: offerId },
    'POST /console/offers/:id': { id: offerId, form: offer },
    'POST /console/offers/:id/withdraw': { id: offerId },
    'POST /console/exams': { form: { country: 'BF', exam: 'BEPC', date: nextWeek } },
    'POST /console/exams/:country/:exam/remove': { country: 'BF', exam: 'BEPC' },
    'GET /console/schools': { query },
    'POST /console/schools': { form: { name: 'Lycée Bogodogo', code: 'BOGO', country: 'BF' } },
    'POST /console/schools/:id/rotate': { id: school.schoolId },
    'POST /console/staff': {
      form: { name: 'Fatou', email: 'fatou@lonsira.example', role: 'agent' },
    },
    'POST /console/staff/:id': { id: tutor.id, form: { role: 'none' } },
    'GET /console/audit': { query },
  };
}

import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ReviewedWithdrawal } from '../../earnings/farming';
import type { Say } from '../desk';
import { Badge, Panel } from './blocks';
import { Form, Input } from './forms';

const SUSPICIOUS_BURST = 5;

export function FarmingSigns({
  sharingNumber,
  burst,
  idleInvitees,
  suspendedAt,
  say,
}: ReviewedWithdrawal & { say: Say }): JSX.Element {
  return (
    <>
      {suspendedAt && <Badge tone="danger">{say('Compte suspendu', 'Suspended account')}</Badge>}
      {sharingNumber > 0 && (
        <Badge tone="danger">
          {say('Autres comptes sur ce numéro', 'Other accounts on this number')} · {sharingNumber}
        </Badge>
      )}
      {burst >= SUSPICIOUS_BURST && (
        <Badge tone="danger">
          {say('Filleuls en une heure', 'Invitees in one hour')} · {burst}
        </Badge>
      )}
      {idleInvitees > 0 && (
        <Badge tone="warning">
          {say('Filleuls inactifs', 'Idle invitees')} · {idleInvitees}
        </Badge>
      )}
    </>
  );
}

export function Decision({
  withdrawal,
  stuck,
  approver,
  paused,
  say,
}: ReviewedWithdrawal & {
  paused: boolean;
  say: Say;
}): JSX.Element {
  const path = `/console/payouts/${withdrawal.id}`;
  const seen = <input type="hidden" name="status" value={withdrawal.status} />;
  if (stuck) {
    return (
      <Form
        action={`${path}/take-over`}
        submit={say('Traiter à la main', 'Handle by hand')}
        look="danger"
      >
        <p>
          {say(
            'Aucun verdict depuis un jour. Demandez à l’opérateur ce qu’est devenue la référence',
            'No verdict for a day. Ask the operator what became of the reference',
          )}{' '}
          <code>{withdrawal.id}</code>
        </p>
      </Form>
    );
  }
  if (withdrawal.automatic)
    return (
      <Badge tone="warning">{say('En attente de l’opérateur', 'Waiting for the operator')}</Badge>
    );
  return (
    <>
      {approver && (
        <p>
          <Badge tone="warning">
            {say('Paiement confié à', 'Being paid by')} {approver}
          </Badge>
        </p>
      )}
      {withdrawal.status === 'requested' && !paused ? (
        <Form action={`${path}/approve`} submit={say('Approuver', 'Approve')} />
      ) : (
        <Form action={`${path}/settle`} submit={say('Marquer payé', 'Mark as paid')}>
          {seen}
          <Input label={say('Référence de l’opérateur', 'Operator’s reference')} name="reference" />
        </Form>
      )}
      <Form action={`${path}/refuse`} submit={say('Refuser', 'Refuse')} look="danger">
        {seen}
        <Input
          label={say('Motif, montré à l’utilisateur', 'Reason, shown to the user')}
          name="reason"
        />
      </Form>
    </>
  );
}

export function Reconciliation({ say }: { say: Say }): JSX.Element {
  return (
    <Panel title={say('Paiements suspendus', 'Payouts are paused')}>
      <p>
        {say(
          'Comparez les relevés des opérateurs à cette page. Marquez payées les demandes déjà réglées, ajoutez les paiements absents, puis reprenez.',
          'Compare the operators’ statements with this page. Mark as paid the requests already settled, add the missing payouts, then resume.',
        )}
      </p>
      <Form
        action="/console/payouts/record"
        submit={say('Ajouter un paiement absent', 'Add a missing payout')}
        look="quiet"
      >
        <Input label={say('Identifiant du compte', 'Account id')} name="userId" />
        <Input label={say('Montant', 'Amount')} name="amount" />
        <Input label={say('Opérateur', 'Operator')} name="operator" placeholder="orange" />
        <Input label={say('Numéro', 'Number')} name="msisdn" />
        <Input label={say('Référence', 'Reference')} name="reference" />
      </Form>
      <Form
        action="/console/payouts/resume"
        submit={say('Reprendre les paiements', 'Resume payouts')}
      />
    </Panel>
  );
}

import type { Hono } from 'hono';
import { typedCode, typedContact } from '../../contract/api/accounts';
import { optionalText } from '../../contract/api/fields';
import { Failure } from '../../contract/errors';
import { sendCode } from '../accounts/codeDelivery';
import { withCode } from '../accounts/codes';
import { parseContact, type Contact } from '../accounts/contact';
import { isDormant } from '../accounts/signIn';
import { findByContact } from '../accounts/users';
import type { ConsoleEnv } from '../console/desk';
import { createSite } from '../console/site';
import { Panel } from '../console/ui/blocks';
import { countryOptions, Form, Input, Select } from '../console/ui/forms';
import { show } from '../console/ui/layout';
import type { Context } from '../context';
import { requireNoPause } from '../family/permissions';
import { dropForgottenPin, provePin } from '../family/pin';
import { parseInput } from '../http/errors';
import { callerAddress } from '../http/request';
import { requestDeletion } from './deletion';

const PATH = '/delete-account';

const confirmation = typedContact.extend({ code: typedCode, pin: optionalText(20).default('') });

/**
 * The code also reaches a shared phone, so the PIN and its pause hold here as they do in the app.
 * A refusal is returned when what led to it must be committed: a counted miss, or a reset.
 */
async function deleteByContact(
  tx: Context,
  contact: Contact,
  pin: string,
): Promise<Failure | void> {
  const user = await findByContact(tx, contact);
  if (!user) throw new Failure('account_not_found');
  if (contact.kind === 'phone' && isDormant(tx, user)) throw new Failure('account_dormant');
  try {
    const current = user.pinId && !pin ? await dropForgottenPin(tx, user) : user;
    requireNoPause(tx, { user: current });
    await provePin(tx, current, pin);
  } catch (error) {
    if (error instanceof Failure) return error;
    throw error;
  }
  await requestDeletion(tx, user);
}

/** Lets someone who no longer has the app delete their account, with a sign-in code. */
export function createDeletionPage(ctx: Context): Hono<ConsoleEnv> {
  return createSite(ctx)
    .get('/', visit => {
      const { say, language } = visit.var;
      const { sentTo, done } = visit.req.query();
      const title = say('Supprimer mon compte', 'Delete my account');
      if (done)
        return show(
          visit,
          title,
          <Panel>{say('Votre compte est supprimé.', 'Your account is deleted.')}</Panel>,
          'narrow',
        );
      return show(
        visit,
        title,
        <Panel>
          <p>
            {say(
              'Vos résultats, messages, fichiers, crédits, gains et profils de famille seront effacés pour de bon.',
              'Your results, messages, files, credits, earnings and family profiles will be erased for good.',
            )}
          </p>
          <p>
            {say(
              'Il ne reste que les registres comptables sans donnée personnelle, une empreinte de votre numéro ou adresse pendant 24 mois, et le dossier de votre école.',
              'All that stays is the ledgers without personal fields, a fingerprint of your number or address for 24 months, and your school’s own records.',
            )}
          </p>
          {sentTo ? (
            <Form action={`${PATH}/confirm`} submit={title} look="danger">
              <input type="hidden" name="identifier" value={sentTo} />
              <Input
                label={`${say('Code envoyé à', 'Code sent to')} ${sentTo}`}
                name="code"
                inputmode="numeric"
                autocomplete="one-time-code"
              />
              <Input
                label={say('Code PIN, si le compte en a un', 'PIN, if the account has one')}
                name="pin"
                type="password"
                inputmode="numeric"
                autocomplete="off"
                required={false}
              />
              <p>
                {say(
                  'PIN oublié\u00a0? Laissez-le vide pour le réinitialiser, puis revenez dans 72 heures. Chaque essai demande ',
                  'Forgotten PIN? Leave it empty to reset it, then come back in 72 hours. Each try needs ',
                )}
                <a href={PATH}>{say('un nouveau code', 'a new code')}</a>.
              </p>
            </Form>
          ) : (
            <Form action={PATH} submit={say('Recevoir un code', 'Send me a code')}>
              <Select
                label={say('Pays', 'Country')}
                name="country"
                options={countryOptions(language)}
              />
              <Input label={say('Numéro ou e-mail', 'Number or e-mail')} name="identifier" />
            </Form>
          )}
        </Panel>,
        'narrow',
      );
    })
    .post('/', async visit => {
      const contact = parseContact(parseInput(typedContact, await visit.req.parseBody()));
      await sendCode(ctx, contact, visit.var.language, callerAddress(ctx, visit));
      return visit.redirect(`${PATH}?sentTo=${encodeURIComponent(contact.address)}`, 303);
    })
    .post('/confirm', async visit => {
      const form = parseInput(confirmation, await visit.req.parseBody());
      const contact = parseContact(form);
      const refusal = await withCode(ctx, contact.address, form.code, tx =>
        deleteByContact(tx, contact, form.pin),
      );
      if (refusal) throw refusal;
      return visit.redirect(`${PATH}?done=1`, 303);
    });
}

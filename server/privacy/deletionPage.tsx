import { Hono } from 'hono';
import { typedCode, typedContact } from '../../contract/api/accounts';
import { Failure } from '../../contract/errors';
import { sendCode } from '../accounts/codeDelivery';
import { withCode } from '../accounts/codes';
import { parseContact } from '../accounts/contact';
import { isDormant } from '../accounts/signIn';
import { findByContact } from '../accounts/users';
import type { ConsoleEnv } from '../console/desk';
import { createSite } from '../console/site';
import { Panel } from '../console/ui/blocks';
import { countryOptions, Form, Input, Select } from '../console/ui/forms';
import { show } from '../console/ui/layout';
import type { Context } from '../context';
import { parseInput } from '../http/errors';
import { callerAddress } from '../http/request';
import { requestDeletion } from './deletion';

const PATH = '/delete-account';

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
          {sentTo ? (
            <Form action={`${PATH}/confirm`} submit={title} look="danger">
              <input type="hidden" name="identifier" value={sentTo} />
              <Input
                label={`${say('Code envoyé à', 'Code sent to')} ${sentTo}`}
                name="code"
                inputmode="numeric"
                autocomplete="one-time-code"
              />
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
      const form = parseInput(
        typedContact.extend({ code: typedCode }),
        await visit.req.parseBody(),
      );
      const contact = parseContact(form);
      await withCode(ctx, contact.address, form.code, async tx => {
        const user = await findByContact(tx, contact);
        if (!user) throw new Failure('account_not_found');
        if (contact.kind === 'phone' && isDormant(tx, user)) throw new Failure('account_dormant');
        await requestDeletion(tx, user);
      });
      return visit.redirect(`${PATH}?done=1`, 303);
    });
}

import type { familyRoutes } from '../../contract/api/family';
import { sendCode } from '../accounts/codeDelivery';
import { lockUser } from '../accounts/users';
import { inTransaction } from '../context';
import type { Handlers } from '../http/handlers';
import { callerAddress } from '../http/request';
import { requestDeletion } from '../privacy/deletion';
import { requireHolder, requireNoPause } from './permissions';
import { checkPin, holderContact, resetPin, setPin } from './pin';
import { addProfile, giveCredits, openProfile, ownProfile, profilesOf } from './profiles';

export const familyHandlers: Handlers<typeof familyRoutes> = {
  'GET /profiles': async (ctx, { user }) => ({ items: await profilesOf(ctx, user.id) }),

  async 'POST /profiles'(ctx, call) {
    requireHolder(call);
    return inTransaction(ctx, async tx =>
      openProfile(tx, call, await addProfile(tx, call.user.id, call.body)),
    );
  },

  'POST /profiles/:id/session': async (ctx, call) =>
    openProfile(ctx, call, await ownProfile(ctx, call, call.params.id)),

  async 'POST /profiles/:id/gift'(ctx, call) {
    requireHolder(call);
    requireNoPause(ctx, call);
    return inTransaction(ctx, tx => giveCredits(tx, call.user.id, call.params.id, call.body));
  },

  async 'DELETE /profiles/:id'(ctx, call) {
    requireHolder(call);
    requireNoPause(ctx, call);
    await inTransaction(ctx, async tx => {
      await lockUser(tx, call.user.id);
      await requestDeletion(tx, await ownProfile(tx, call, call.params.id));
    });
  },

  'PUT /me/pin': (ctx, call) => inTransaction(ctx, tx => setPin(tx, call, call.body.pin)),
  'POST /me/pin/check': (ctx, call) => checkPin(ctx, call, call.body.pin),

  async 'POST /me/pin/reset-code'(ctx, { user, http }) {
    const contact = await holderContact(ctx, user);
    await sendCode(ctx, contact, user.language, callerAddress(ctx, http));
    return { sentTo: contact.address };
  },

  'POST /me/pin/reset': (ctx, { user, body }) => resetPin(ctx, user, body.code),
};

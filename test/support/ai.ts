import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createParser } from 'eventsource-parser';
import { afterEach } from 'vitest';
import { StandInModel } from '../../dev/server/standIns/model';

export const QUESTION = 'Comment devenir infirmier ?';

/** The stand-in model, except where a test gives its own `write` or `sort` generator. */
export function modelForFile() {
  const standIn = new StandInModel();
  const gate = new EventEmitter();
  let released = false;
  const model = {
    requests: [],
    /** How many answers are paused. */
    get waiting() {
      return gate.listenerCount('release');
    },
    generate(request, signal) {
      model.requests.push(request);
      const usual = () => standIn.generate(request);
      const script = request.format?.name === 'scope' ? model.sort : model.write;
      const pause = () => released || once(gate, 'release', { signal });
      return (script ?? usual)({ usual, pause });
    },
    /** Answers stop after `opening` until `release` is called. */
    hold(opening = '', rest) {
      released = false;
      model.write = async function* ({ usual, pause }) {
        yield opening;
        await pause();
        yield* (rest ?? usual)();
      };
    },
    release() {
      released = true;
      gate.emit('release');
    },
  };
  afterEach(() => {
    model.release();
    released = false;
    Object.assign(model, { requests: [], write: undefined, sort: undefined });
  });
  return model;
}

export function breakDown() {
  throw new Error('The model broke down');
}

/** Gives the streamed `text` and the `done` event's fields, or the `code` of a refusal or failure. */
async function stream(client, route, body) {
  const reply = await client.try(route, { requestId: randomUUID(), ...body });
  const result = { status: reply.status, text: '', ...reply.body.error };
  const onEvent = ({ event, data }) => {
    const fields = JSON.parse(data);
    if (event === 'delta') result.text += fields.text;
    else Object.assign(result, fields.error ?? fields);
  };
  if (reply.status === 200) createParser({ onEvent }).feed(reply.body.toString());
  return result;
}

export const ask = (client, body) =>
  stream(client, 'POST /coach/ask', { text: QUESTION, expectedCost: 0, ...body });

export const orderSet = (client, body) =>
  stream(client, 'POST /studio/sets', {
    order: { kind: 'flashcards', topic: 'La digestion' },
    expectedCost: 1,
    ...body,
  });

export async function spendFreeQuestions(client, count = 5) {
  for (let asked = 0; asked < count; asked++) await ask(client);
  return client;
}

export const freeLeft = async client => (await client.call('GET /coach/allowance')).freeLeft;
export const historyOf = async client => (await client.call('GET /coach/history')).items;

/** Oldest first. */
export const movesOf = async client =>
  (await client.call('GET /credits/history')).items.map(({ delta }) => delta).reverse();

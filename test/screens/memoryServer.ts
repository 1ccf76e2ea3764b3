import axios from 'axios';
import { Failure, REQUEST_ID_HEADER } from '../../contract/errors';
import { catalogueWords, filterCatalogue } from '../../contract/rules/catalogue';
import { gradeAttempt } from '../../contract/rules/grading';
import { outlineOf } from '../../contract/rules/outline';
import { LocalEmitter } from './localEmitter';
import { samplePack, sampleUser } from './samples';

export const CODE = '482093';

/** The server's routes, in memory. A test may change its data or replace any of its `routes`. */
export class MemoryServer {
  reachable = true;
  user = sampleUser();
  pack = samplePack();
  attempts = [];
  completions = [];
  messages = [];

  events = {
    'message:send': draft => ({ message: this.post({ ...draft, senderId: this.user.id }) }),
    'message:report': ({ id }) => {
      this.messages = this.messages.filter(message => message.id !== id);
      this.socket.deliver('threads:changed');
    },
    'thread:read': () => this.socket.deliver('threads:unread', 0),
  };

  routes = {
    'POST /auth/request-code': ({ body }) => ({ sentTo: body.identifier, membersOnly: false }),
    'POST /auth/verify': ({ body }) => {
      if (body.code !== CODE) throw new Failure('code_wrong');
      return { accessToken: 'a', refreshToken: 'r', isNew: !this.user.role, user: this.user };
    },
    'POST /auth/sign-out': () => ({}),
    'GET /modules': ({ query }) => {
      const module = this.listing;
      const words = catalogueWords(module, this.pack.lessons);
      return { items: filterCatalogue([{ module, words }], query) };
    },
    'GET /modules/fractions': () => ({ module: this.listing, ...outlineOf(this.pack) }),
    'GET /modules/fractions/pack': () => this.pack,
    'GET /threads': () => ({
      items: [
        {
          id: 'support',
          kind: 'support',
          title: '',
          unread: 0,
          lastMessage: this.messages.at(-1) ?? null,
        },
      ],
      schoolGroups: [],
    }),
    'GET /threads/support/messages': ({ query }) => ({
      items: this.messages.filter(({ seq }) => seq > (query.after ?? 0)),
    }),
    'POST /sync': ({ body }) => ({
      results: body.items.map(item => this.perform(item)),
      changes: { users: [this.user], attempts: this.attempts, completions: this.completions },
      cursor: '0.memory',
      more: false,
    }),
  };

  link = {
    url: 'memory:',
    http: axios.create({ adapter: request => this.answer(request) }),
    createSocket: auth => (this.socket = new LocalEmitter(this, auth)),
  };

  get listing() {
    return { ...this.pack.module, sizeBytes: 12_000 };
  }

  /** Has a route fail with this code, until the function that it gives is called. */
  refuse(name, code) {
    const usual = this.routes[name];
    this.routes[name] = () => Promise.reject(new Failure(code));
    return () => (this.routes[name] = usual);
  }

  /** Adds a message to the support thread: an agent's, unless it names a sender. */
  post(fields) {
    const seq = (this.lastSeq = (this.lastSeq ?? 0) + 1);
    const message = {
      id: `message-${seq}`,
      threadId: 'support',
      seq,
      senderId: null,
      senderName: 'Salif',
      fileKey: null,
      sentAt: new Date().toISOString(),
      ...fields,
    };
    this.messages.push(message);
    this.socket.deliver('message:new', message);
    return message;
  }

  perform({ id, at, work }) {
    const date = new Date(at).toISOString();
    if (work.kind === 'profile') Object.assign(this.user, work.fields);
    if (work.kind === 'completion') this.completions.push({ id: work.lessonId, completedAt: date });
    if (work.kind === 'attempt') {
      const { questions } = this.pack.quizzes.find(quiz => quiz.id === work.quizId);
      this.attempts.push({ ...gradeAttempt(work, questions), id, submittedAt: date });
    }
    return { id };
  }

  async answer(config) {
    if (!this.reachable) throw new Error('Network Error');
    const headers = { [REQUEST_ID_HEADER]: 'memory' };
    const reply = (status, body) => ({ config, headers, status, data: JSON.stringify(body) });
    const route = this.routes[`${config.method.toUpperCase()} ${config.url}`];
    try {
      if (!route) throw new Failure('not_found');
      const body = config.data && JSON.parse(config.data);
      return reply(200, await route({ query: config.params, body }));
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const { code, message } = error;
      return reply(code === 'not_found' ? 404 : 400, { error: { code, message } });
    }
  }
}

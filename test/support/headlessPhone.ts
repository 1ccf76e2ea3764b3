import { beginSitting } from '../../src/offline/sitting';
import { openQuiz, submitSitting } from '../../src/services/learning';
import { Phone } from '../../src/services/phone';
import { linkTo } from '../../src/services/serverLink';
import { memoryDevice } from './memoryDevice';
import { openNetwork } from './network';

const opened = new Set();

/** A killed app gets no further: whatever it was doing stops at its next use of the device. */
function untilKilled(part, killed) {
  return Object.fromEntries(
    Object.entries(part).map(([name, method]) => [
      name,
      (...args) => (killed.aborted ? new Promise(() => {}) : method(...args)),
    ]),
  );
}

/** The real app without its screens, on a device in memory and a network that can fail. */
export class HeadlessPhone {
  device = memoryDevice();
  /** How far the phone's date is from the true one, in milliseconds. */
  clockOffset = 0;
  clock = { now: () => Date.now() + this.clockOffset, ticks: () => performance.now() };

  /** A phone on which the client's user has signed in. `server` needs `url` and `signIn`. */
  static async of(server, client) {
    const phone = new HeadlessPhone();
    phone.server = server;
    phone.network = await openNetwork(server.url);
    opened.add(phone);
    await phone.launch();
    await phone.signIn(client);
    return phone;
  }

  static closeAll() {
    opened.forEach(phone => phone.close());
  }

  get account() {
    return this.app.roster.getState().active;
  }

  get reach() {
    return this.app.network.getState().reach;
  }

  get outbox() {
    return this.account.replica.state.getState().outbox;
  }

  records(collection) {
    return Object.values(this.account.replica.state.getState().records[collection] ?? {});
  }

  requestsTo(part) {
    return this.network.requests.filter(line => line.includes(part));
  }

  async launch() {
    const { signal } = (this.life = new AbortController());
    const device = { ...this.device };
    for (const part of ['storage', 'keychain', 'files'])
      device[part] = untilKilled(device[part], signal);
    const server = linkTo(this.network.url);
    // Unlike a phone, axios on Node follows the proxy named in the environment.
    server.http.defaults.proxy = false;
    server.http.interceptors.request.use(request => signal.throwIfAborted() ?? request);
    this.app = new Phone({ device, server, clock: this.clock });
    await this.app.start();
  }

  kill() {
    this.life.abort();
    this.app.stop();
  }

  restart() {
    this.kill();
    return this.launch();
  }

  close() {
    this.kill();
    this.network.close();
    opened.delete(this);
  }

  async signIn({ user }) {
    await this.app.signIn(await this.server.signIn(user.phone ?? user.email));
    await this.sync();
  }

  signOut() {
    return this.app.signOut(this.account);
  }

  sync() {
    return this.account.sync.run();
  }

  goOffline() {
    this.network.fault = () => 'drop';
    this.device.setRadio(false);
  }

  goOnline() {
    this.network.comeBack();
    this.device.setRadio(true);
  }

  /** Answers every question with what `pick` gives, and submits. Gives the sitting. */
  async takeQuiz(quizId, pick = question => question.correct) {
    const { quiz, material, saved } = await openQuiz(this.account, quizId);
    const sitting = {
      ...(saved ?? beginSitting(quiz, material.module.version, this.clock.now())),
      choices: quiz.questions.map(pick),
    };
    await submitSitting(this.account, sitting, quiz);
    return sitting;
  }
}

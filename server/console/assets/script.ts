export const consoleScript = `
function showLocalTimes() {
  for (const time of document.querySelectorAll('time')) {
    time.textContent = new Date(time.dateTime).toLocaleString(document.documentElement.lang, { dateStyle: 'medium', timeStyle: 'short' });
  }
}
showLocalTimes();

let typedIn;
addEventListener('input', event => (typedIn = event.target));
addEventListener('beforeunload', event => {
  if (typedIn?.form.method === 'post' && typedIn.value) event.preventDefault();
});

// Forms are sent in place, so that a refused one keeps what was typed and shows why.
addEventListener('submit', async event => {
  const form = event.target;
  if (form.method !== 'post') return;
  event.preventDefault();
  const button = form.querySelector('button');
  button.disabled = true;
  const body = new URLSearchParams(new FormData(form));
  for (const { name, value } of form.querySelectorAll('[type=datetime-local]')) body.set(name, new Date(value).toJSON());
  const reply = await fetch(form.action, { method: 'POST', body, headers: { accept: 'text/plain' } }).catch(() => undefined);
  if (reply?.ok && typedIn?.form === form) typedIn = undefined;
  if (reply?.redirected) return location.assign(reply.url);
  const notice = form.querySelector('[role=alert]');
  notice.classList.toggle('success', !!reply?.ok);
  notice.textContent = reply ? await reply.text() : document.body.dataset.offline;
  button.disabled = false;
});

const live = document.querySelector('#live');
if (live) {
  let latest;
  async function redraw() {
    const page = (latest = fetch(location.href).then(reply => reply.text(), () => ''));
    const fresh = new DOMParser().parseFromString(await page, 'text/html').querySelector('#live');
    if (!fresh || page !== latest) return;
    live.replaceChildren(...fresh.childNodes);
    showLocalTimes();
  }
  const { io } = await import('/socket.io/socket.io.esm.min.js');
  io({ transports: ['websocket'] }).on('connect', redraw).onAny(redraw);
}
`;

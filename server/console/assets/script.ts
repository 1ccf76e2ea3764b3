/** Sends forms in place, so that a refused one keeps what was typed and shows why. */
export const consoleScript = `
addEventListener('submit', async event => {
  const form = event.target;
  if (form.method !== 'post') return;
  event.preventDefault();
  const button = form.querySelector('button');
  button.disabled = true;
  const request = { method: 'POST', body: new URLSearchParams(new FormData(form)), headers: { accept: 'text/plain' } };
  const reply = await fetch(form.action, request).catch(() => undefined);
  if (reply?.redirected) return location.assign(reply.url);
  const notice = form.querySelector('[role=alert]');
  notice.classList.toggle('success', !!reply?.ok);
  notice.textContent = reply ? await reply.text() : document.body.dataset.offline;
  button.disabled = false;
});
`;

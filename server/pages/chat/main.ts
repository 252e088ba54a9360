import type { ChatMessage } from '@walkboard/domain/api/customerSide';
import type { Page } from '@walkboard/domain/api/fields';
import ReconnectingWebSocket from 'partysocket/ws';
import { create, find } from '../dom';
import './style.css';

const time = new Intl.DateTimeFormat(document.documentElement.lang, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

async function call<Reply>(query: string, body?: object): Promise<Reply> {
  const sending = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${location.pathname}/messages${query}`, sending);
  // The link was revoked, and the server has a page that says so.
  if (response.status === 404) location.reload();
  if (!response.ok) throw new Error(response.statusText);
  return (await response.json()) as Reply;
}

function start(form: HTMLFormElement) {
  const [list, box, sendButton, notice] = [find('ol'), find('textarea'), find('button'), find('output')];
  const shown = new Set<string>();
  let draft = { id: '', body: '' };

  /** Reads back until it meets a message that is shown already. */
  async function catchUp() {
    const fresh: ChatMessage[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<ChatMessage> = await call(`?cursor=${cursor}`);
      fresh.push(...page.items);
      cursor = page.items.some(({ id }) => shown.has(id)) ? null : page.nextCursor;
    }
    for (const { id, direction, body, createdAt } of fresh
      .reverse()
      .filter((message) => !shown.has(message.id))) {
      const bubble = create('li', { className: direction === 'in' ? 'mine' : 'theirs' });
      bubble.append(
        create('p', { textContent: body }),
        create('time', { textContent: time.format(new Date(createdAt)) }),
      );
      shown.add(id);
      list.appendChild(bubble).scrollIntoView();
    }
  }

  // A failed read is made up for by the next frame or reconnection.
  const refresh = () => void catchUp().catch(() => undefined);
  const socket = new ReconnectingWebSocket(
    `${location.origin.replace(/^http/, 'ws')}${location.pathname}/ws`,
    [],
    { minReconnectionDelay: 1000 },
  );
  socket.onopen = socket.onmessage = socket.onclose = refresh;
  refresh();

  async function send() {
    // The same text keeps its id, so sending it again after a lost reply makes one message.
    if (draft.body !== box.value) draft = { id: crypto.randomUUID(), body: box.value };
    sendButton.disabled = box.readOnly = notice.hidden = true;
    try {
      await call('', draft);
      draft.body = box.value = '';
      refresh();
    } catch {
      notice.hidden = false;
    }
    sendButton.disabled = box.readOnly = false;
  }

  form.onsubmit = (event) => {
    event.preventDefault();
    if (box.value.trim()) void send();
  };
}

if (document.forms[0]) start(document.forms[0]);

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

/** `crypto.randomUUID` is missing on a page that is not served over HTTPS. */
function newId() {
  const digit = () => ((crypto.getRandomValues(new Uint8Array(1))[0] ?? 0) % 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit);
}

function bubbleOf({ id, direction, body, createdAt }: ChatMessage) {
  const bubble = create('li', { id, className: direction === 'in' ? 'mine' : 'theirs' });
  bubble.append(
    create('p', { textContent: body }),
    create('time', { textContent: time.format(new Date(createdAt)) }),
  );
  return bubble;
}

function start(form: HTMLFormElement) {
  const [list, box, sendButton, notice] = [find('ol'), find('textarea'), find('button'), find('output')];
  let wholeUpTo: string | undefined;
  let draft = { id: '', body: '' };

  /** Reads back until it meets what is shown without a gap. Each page shows as it comes, newest first. */
  async function catchUp() {
    let newest: string | undefined;
    let later: Element | null = null;
    for (let cursor: string | null = ''; cursor !== null;) {
      const { items, nextCursor }: Page<ChatMessage> = await call(`?cursor=${cursor}`);
      const last = list.lastElementChild;
      for (const message of items)
        later = document.getElementById(message.id) ?? list.insertBefore(bubbleOf(message), later);
      if (list.lastElementChild !== last) list.lastElementChild?.scrollIntoView();
      newest ??= items[0]?.id;
      cursor = items.some(({ id }) => id === wholeUpTo) ? null : nextCursor;
    }
    wholeUpTo = newest;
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
    if (draft.body !== box.value) draft = { id: newId(), body: box.value };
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

import type { Language } from '@walkboard/domain/language';
import { LONGEST_MESSAGE } from '@walkboard/domain/messages';
import escapeHtml from 'escape-html';
import { pageShell } from '../http/pageShell';

const WORDS = {
  en: {
    about: 'Messages about your move',
    empty: 'No messages yet. Write to us below.',
    message: 'Message',
    send: 'Send',
    failed: 'Not sent. Check your connection, wait a moment, and send it again.',
    ended: 'This link no longer works',
    endedHint: 'Ask your moving company for a new one.',
  },
  es: {
    about: 'Mensajes sobre su mudanza',
    empty: 'Aún no hay mensajes. Escríbanos aquí abajo.',
    message: 'Mensaje',
    send: 'Enviar',
    failed: 'No se envió. Revise su conexión, espere un momento y vuelva a enviarlo.',
    ended: 'Este enlace ya no funciona',
    endedHint: 'Pida uno nuevo a su empresa de mudanzas.',
  },
};

export function chatPage(companyName: string, language: Language): string {
  const words = WORDS[language];
  const body = `<header><h1>${escapeHtml(companyName)}</h1>${words.about}</header>
<main tabindex="0"><ol aria-live="polite"></ol><p>${words.empty}</p></main>
<form aria-label="${words.about}"><output hidden>${words.failed}</output>
<textarea aria-label="${words.message}" placeholder="${words.message}" maxlength="${LONGEST_MESSAGE}" rows="2"></textarea>
<button>${words.send}</button></form>`;
  return pageShell('chat', language, companyName, body);
}

export function endedChatPage(language: Language): string {
  const { ended, endedHint } = WORDS[language];
  return pageShell(
    'chat',
    language,
    ended,
    `<header><h1>${ended}</h1></header><main><p>${endedHint}</p></main>`,
  );
}

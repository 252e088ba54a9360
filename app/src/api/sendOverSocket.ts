import type { ClientFrame } from '@walkboard/domain/api/socket';
import { i18n } from '@/languages/i18n';
import type { Account } from '@/stores/account';

const REPEAT_MS = 2000;
const PATIENCE_MS = 20_000;

/** Resolves once the server has the message. It is repeated until then, across a drop; its id makes that safe. */
export function sendOverSocket(account: Account, frame: ClientFrame & { id: string }): Promise<void> {
  return new Promise((resolve, reject) => {
    const repeat = setInterval(() => account.socket.send(frame), REPEAT_MS);
    const patience = setTimeout(() => finish(i18n.t('common.unreachable')), PATIENCE_MS);
    const stopHearing = account.onFrame((answer) => {
      if (answer.type === 'message.new' && answer.message.id === frame.id) finish();
      if (answer.type === 'error' && answer.id === frame.id) finish(answer.message);
    });

    function finish(failure?: string) {
      clearInterval(repeat);
      clearTimeout(patience);
      stopHearing();
      if (failure) reject(new Error(failure));
      else resolve();
    }

    if (!account.socket.send(frame)) account.socket.hurry();
  });
}

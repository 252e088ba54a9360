import { can } from '@walkboard/domain/permissions';
import { formatPhone } from '@walkboard/domain/phone';
import { enqueue, type Task } from '../background/task';
import { tellPerson } from '../company/tellPerson';
import type { Scope } from '../scope';

/** A reply may quote the sender's sign-in code, with which its reader could become them. */
const SIGN_IN_CODE = /\b\d{6}\b/g;

interface EmployeeText {
  name: string;
  phone: string;
  text: string;
}

async function dispatchersOf({ db }: Scope) {
  const people = await db.selectFrom('users').selectAll().where('active', '=', true).execute();
  return people.filter((person) => can(person, 'dispatch'));
}

export const mailEmployeeText: Task<EmployeeText & { readerId: string }> = {
  name: 'mail_employee_text',
  maxAttempts: 10,
  async run(scope, { readerId, name, phone, text }) {
    const reader = (await dispatchersOf(scope)).find(({ id }) => id === readerId);
    if (!reader) return;
    const quoted = `${name}, ${formatPhone(phone, scope.company.country)}:\n\n${text}`;
    // Never by SMS: two phones that answer by themselves would text each other for ever.
    await tellPerson(
      scope,
      scope.services,
      { ...reader, phone: null },
      {
        subject: { en: `A text from ${name}`, es: `Un mensaje de ${name}` },
        text: { en: quoted, es: quoted },
      },
    );
  },
};

/** An employee's text joins no thread, and may say "I am sick", so it goes to everyone who dispatches. */
export async function passOnEmployeeText(scope: Scope, id: string, sent: EmployeeText): Promise<void> {
  const text = sent.text.replace(SIGN_IN_CODE, '******');
  for (const reader of await dispatchersOf(scope)) {
    if (reader.phone === sent.phone) continue;
    await enqueue(scope, mailEmployeeText, { ...sent, text, readerId: reader.id }, { key: id + reader.id });
  }
}

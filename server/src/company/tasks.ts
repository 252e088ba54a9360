import type { Task } from '../background/task';

function welcomeLetter(name: string, company: string, url: string) {
  return {
    subject: { en: `Welcome to ${company}`, es: `Te damos la bienvenida a ${company}` },
    text: {
      en: `Hello ${name},\n\n${company} has added you to Walkboard, where you will find your jobs.\n\nOpen the Walkboard app or ${url} and enter this email address. We then send you a code to sign in with. There is no password.`,
      es: `Hola, ${name}:\n\n${company} te ha añadido a Walkboard, donde encontrarás tus trabajos.\n\nAbre la aplicación Walkboard o ${url} y escribe esta dirección de correo. Te enviaremos un código para entrar. No hay contraseña.`,
    },
  };
}

export const welcomeMail: Task<{ userId: string }> = {
  name: 'welcome_mail',
  maxAttempts: 10,
  async run({ db, company, services }, { userId }) {
    const person = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
    if (!person?.active || !person.email) return;
    const { subject, text } = welcomeLetter(person.name, company.name, services.settings.PUBLIC_URL);
    await services.mail.send({
      to: person.email,
      fromName: company.name,
      subject: subject[person.language],
      text: text[person.language],
    });
  },
};

export const companyTasks: Task<never>[] = [welcomeMail];

/** Stands in for the mail server. Set `down` to make it fail. */
export function mailStandIn() {
  const mail = {
    sent: [],
    down: false,
    async send(message) {
      if (mail.down) throw new Error('the mail stand-in is down');
      mail.sent.push(message);
    },
    to: (email) => mail.sent.filter(({ to }) => to === email),
    codeFor: (email) =>
      mail
        .to(email)
        .flatMap(({ text }) => text.match(/^\d{6}\b/) ?? [])
        .at(-1),
  };
  return mail;
}

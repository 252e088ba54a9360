/** Stands in for the SMS interface. Set `down` to make it fail. */
export function smsStandIn() {
  const sms = {
    sent: [],
    down: false,
    async send(text) {
      if (sms.down) throw new Error('the SMS stand-in is down');
      sms.sent.push(text);
    },
  };
  return sms;
}

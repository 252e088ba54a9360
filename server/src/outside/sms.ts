export interface Sms {
  from: string;
  to: string;
  text: string;
  /** Where the gateway reports on delivery, adding `&status=`. */
  receiptUrl?: string;
}

/** The gateway said no, so trying again is of no use. */
export class SmsRefused extends Error {}

export interface SmsGateway {
  /** Resolves once the gateway has taken the text. */
  send(sms: Sms): Promise<void>;
}

const GSM_ALPHABET = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

/** Speaks the HTTP interface of Kannel. */
export function kannelGateway(url: string, username: string, password: string): SmsGateway {
  return {
    async send({ receiptUrl, ...sms }) {
      const query = new URLSearchParams({ username, password, ...sms, charset: 'UTF-8' });
      // Without this, Kannel accepts other characters and sends question marks.
      if (!GSM_ALPHABET.test(sms.text)) query.set('coding', '2');
      if (receiptUrl) {
        query.set('dlr-mask', '31');
        query.set('dlr-url', `${receiptUrl.replaceAll('%', '%%')}&status=%d`);
      }
      const response = await fetch(new URL(`/cgi-bin/sendsms?${query.toString()}`, url), {
        signal: AbortSignal.timeout(10_000),
      });
      const answer = `The SMS gateway answered ${response.status}: ${await response.text()}`;
      if (response.status >= 500) throw new Error(answer);
      if (response.status !== 202) throw new SmsRefused(answer);
    },
  };
}

export interface Sms {
  from: string;
  to: string;
  text: string;
  /** Where the gateway reports on delivery. */
  receiptUrl?: string;
}

export interface SmsGateway {
  /** Resolves once the gateway has taken the text. */
  send(sms: Sms): Promise<void>;
}

import { instantOf, type Instant } from '@walkboard/domain/time';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage, Transport } from '@/outside';

const KEY = 'clockOffset';
/** A slower round trip says too little about the moment at which the server answered. */
const PRECISION_MS = 2000;

/** The device's clock, corrected by its last known offset from the server's. It keeps working offline. */
export function createServerClock(storage: KeyValueStorage) {
  const offset = createStore(() => 0);
  return {
    now: (): Instant => instantOf(Date.now() + offset.getState()),
    onCorrected: offset.subscribe,

    async load() {
      offset.setState(Number(await storage.getItem(KEY)));
    },

    /** The same transport, learning the offset from its replies. */
    learningFrom:
      (transport: Transport): Transport =>
      async (request) => {
        const sentAt = Date.now();
        const response = await transport(request);
        const roundTrip = Date.now() - sentAt;
        const measured = (response.serverTime ?? NaN) - (sentAt + roundTrip / 2);
        if (roundTrip < PRECISION_MS && Math.abs(measured - offset.getState()) > PRECISION_MS / 2) {
          offset.setState(Math.round(measured));
          void storage.setItem(KEY, String(offset.getState()));
        }
        return response;
      },
  };
}

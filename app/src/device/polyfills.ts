// What Hermes lacks, in the order in which each part needs the one before it.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import 'intl-pluralrules';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/es.js';
import '@formatjs/intl-numberformat/locale-data/es-US.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/es.js';
import '@formatjs/intl-datetimeformat/locale-data/es-US.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

// partysocket copies each message with this class, which React Native keeps to itself.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}

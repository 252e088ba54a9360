import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/connection';
import type { FileStore } from './outside/files';
import type { Mailer } from './outside/mail';
import type { SmsGateway } from './outside/sms';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface Outside {
  settings: Settings;
  mail: Mailer;
  /** Null where the operator has set no gateway. */
  sms: SmsGateway | null;
  files: FileStore;
}

export interface Services extends Outside {
  /** Reaches every company. Use it only to find out which company something belongs to. */
  unscopedDb: Db;
  log: FastifyBaseLogger;
}

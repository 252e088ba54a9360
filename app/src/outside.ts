import type { AnyInput } from '@walkboard/domain/api/route';
import type { RouteName } from '@walkboard/domain/api/routes';
import type { ClientFrame, ServerFrame } from '@walkboard/domain/api/socket';

export interface ApiRequest {
  name: RouteName;
  input: AnyInput;
  headers: Record<string, string>;
  /** For an upload: the name under which `QueuedFiles` keeps the file. */
  file?: string;
  /** From 0 to 1. */
  onProgress?: (sent: number) => void;
  signal?: AbortSignal;
}

export interface ApiResponse {
  status: number;
  /** The body as it came, which need not be our server's. */
  text: string;
  serverTime?: number;
}

/** Resolves whatever the status, and rejects if no answer came. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;

export interface SocketHandlers {
  getToken: () => Promise<string>;
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  onClose: (code: number) => void;
}

/** Reconnects by itself, with backoff, until it is closed. */
export interface LiveSocket {
  /** False if the socket is down, and nothing was sent. */
  send(frame: ClientFrame): boolean;
  /** Skips the wait before the next attempt. */
  hurry(): void;
  close(): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Files that wait in the outbox or a draft, kept where the system does not clear them. */
export interface QueuedFiles {
  names(): Promise<string[]>;
  keep(name: string, uri: string): Promise<void>;
  /** Where the file is now. Never store this: it changes with an update or a reload. */
  uriOf(name: string): Promise<string>;
  discard(name: string): Promise<void>;
}

type News = 'outbox' | 'drafts' | 'signIn';

/** The copies of the app that share one storage: a browser's tabs, or the one app on a phone. */
export interface Windows {
  /** Runs `work` when no other window is running work of this name. */
  alone(name: string, work: () => Promise<void>): Promise<void>;
  tell(what: News): void;
  hear(what: News, listener: () => void): () => void;
}

/** What an entry point hands in. */
export interface Outside {
  apiUrl: string;
  transport: Transport;
  openSocket: (handlers: SocketHandlers) => LiveSocket;
  watchNetwork: (listener: (connected: boolean) => void) => () => void;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  queuedFiles: QueuedFiles;
  windows: Windows;
}

/** Where unsent work is kept. */
export type DeviceStores = Pick<Outside, 'storage' | 'queuedFiles' | 'windows'>;

import { EventEmitter } from 'node:events';
import type { ClientFrame, ServerFrame } from '@walkboard/domain/api/socket';
import type { Outside } from '../app/src/outside';

/** Stands in for the WebSocket: the same frames in both directions, with no network. */
export function socketEmitter() {
  const frames = new EventEmitter<{ toApp: [ServerFrame]; toServer: [ClientFrame] }>();
  const openSocket: Outside['openSocket'] = ({ onOpen, onFrame }) => {
    frames.on('toApp', onFrame);
    queueMicrotask(onOpen);
    return {
      send: (frame) => frames.emit('toServer', frame),
      hurry: () => undefined,
      close: () => void frames.off('toApp', onFrame),
    };
  };
  return { frames, openSocket };
}

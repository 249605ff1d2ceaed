import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { PacketTruncator } from './PacketTruncator.js';

/** `socket` as the library sees it, with the incoming bytes passed through `truncator`. The caller closes `socket`. */
export function createTruncatingStream(socket: Socket, truncator: PacketTruncator): Duplex {
  const stream = new Duplex({
    read: () => void socket.resume(),
    // The library corks the stream and writes each packet in many small chunks.
    writev: (chunks, onWritten) =>
      void socket.write(Buffer.concat(chunks.map(({ chunk }) => chunk as Buffer)), onWritten),
  });
  socket.on('data', (chunk: Buffer) => {
    try {
      for (const part of truncator.truncatePackets(chunk)) if (!stream.push(part)) socket.pause();
    } catch (error) {
      stream.destroy(error as Error);
    }
  });
  // The stream closes once the library has read the last packets, which may say why the broker disconnected.
  socket.on('end', () => stream.push(null));
  return stream.on('end', () => stream.destroy());
}

import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';

type Callback = (error?: Error | null) => void;

/** A byte stream over a MessagePort, with the methods of `net.Socket` that node-postgres calls. */
export class PortSocket extends Duplex {
  constructor(private readonly port: MessagePort) {
    super();
    port.on('message', (bytes: Uint8Array) => this.push(bytes));
    port.on('close', () => this.destroy());
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): this {
    return this;
  }

  ref(): void {
    this.port.ref();
  }

  override _read(): void {
    // Each message is pushed as it arrives.
  }

  /** node-postgres corks the stream for each query, so a query is one message. */
  override _writev(writes: { chunk: Buffer }[], callback: Callback): void {
    this.port.postMessage(Buffer.concat(writes.map(({ chunk }) => chunk)));
    callback();
  }

  override _final(callback: Callback): void {
    this.port.close();
    callback();
  }

  override _destroy(error: Error | null, callback: Callback): void {
    this.port.close();
    callback(error);
  }
}

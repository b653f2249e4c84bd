import type {
  PrinterConnection,
  PrinterTransport,
} from '../devices/printer-transport';
import {
  parseStatusReply,
  STATUS_QUERY,
  STATUS_REPLY_LENGTH,
  type PrinterStatus,
} from '../domain/escpos';
import {createSerialQueue} from '../utils/serial-queue';
import {sleep, withTimeout} from '../utils/timeout';

const CONNECT_TIMEOUT_MS = 15_000;
const IO_TIMEOUT_MS = 10_000;
const STATUS_POLL_INTERVAL_MS = 25;
const STATUS_POLL_COUNT = 20;
/** A printer accepts one connection at a time, and phones may share it. */
export const IDLE_DISCONNECT_MS = 30_000;
// Cheap printers have small buffers and no flow control.
export const CHUNK_BYTES = 512;
const BYTES_PER_MS = 16;

export async function sendBytes(
  connection: PrinterConnection,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    await withTimeout(connection.write(chunk), IO_TIMEOUT_MS);
    await sleep(Math.ceil(chunk.length / BYTES_PER_MS));
  }
}

/** Must not be called between two chunks, where it could split a command. */
export async function queryStatus(
  connection: PrinterConnection,
): Promise<PrinterStatus> {
  const readBytes = () => withTimeout(connection.read(), IO_TIMEOUT_MS);
  // Discards a late reply to an earlier query.
  await readBytes();
  await sendBytes(connection, STATUS_QUERY);
  const reply = Array.from(await readBytes());
  for (
    let pollCount = 0;
    pollCount < STATUS_POLL_COUNT && reply.length < STATUS_REPLY_LENGTH;
    pollCount += 1
  ) {
    await sleep(STATUS_POLL_INTERVAL_MS);
    reply.push(...(await readBytes()));
  }
  return parseStatusReply(reply);
}

export type PrinterJob<Result> = (
  connection: PrinterConnection,
  initialStatus: PrinterStatus,
) => Promise<Result>;

/** Runs jobs one at a time, reusing the connection until it fails or idles. */
export class PrinterLink {
  private readonly enqueue = createSerialQueue();
  private current: {address: string; connection: PrinterConnection} | null =
    null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly transport: PrinterTransport) {}

  runJob<Result>(address: string, job: PrinterJob<Result>): Promise<Result> {
    return this.enqueue(async () => {
      this.clearIdleTimer();
      try {
        const {connection, status} = await this.acquireConnection(address);
        const result = await job(connection, status);
        this.idleTimer = setTimeout(
          () => this.disconnect(),
          IDLE_DISCONNECT_MS,
        );
        return result;
      } catch (error) {
        await this.closeConnection();
        throw error;
      }
    });
  }

  /** Disconnects after the queued jobs have finished. */
  disconnect(): Promise<void> {
    return this.enqueue(() => this.closeConnection());
  }

  disconnectIfIdle(): void {
    if (this.idleTimer !== undefined) {
      this.disconnect();
    }
  }

  private clearIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = undefined;
  }

  private async acquireConnection(address: string) {
    if (this.current?.address === address) {
      const {connection} = this.current;
      // A rejection means that the link dropped while it was idle. Nothing of
      // this job has been sent yet, so reconnecting cannot print twice.
      const status = await queryStatus(connection).catch(() => null);
      if (status) {
        return {connection, status};
      }
    }
    await this.closeConnection();
    const connection = await withTimeout(
      this.transport.connect(address),
      CONNECT_TIMEOUT_MS,
    );
    this.current = {address, connection};
    return {connection, status: await queryStatus(connection)};
  }

  private async closeConnection(): Promise<void> {
    this.clearIdleTimer();
    const connection = this.current?.connection;
    this.current = null;
    if (connection) {
      // Disconnecting rejects if the link has already dropped.
      await withTimeout(connection.disconnect(), IO_TIMEOUT_MS).catch(
        () => undefined,
      );
    }
  }
}

import type { Database } from '../db/connection.ts';

const channel = 'realtime';
// NOTIFY takes fewer than 8,000 bytes, so a batch travels as numbered pieces of Base64.
const pieceLength = 7900;

export interface Bus<Message> {
  publish(message: Message): void;
  close(): Promise<void>;
}

interface BusListener<Message> {
  onMessage(message: Message): void;
  /** The connection to PostgreSQL was lost and is back: messages may have been missed. */
  onGap(): void;
  onFault(error: unknown): void;
}

function toPieces(batch: unknown[]): string[] {
  const encoded = Buffer.from(JSON.stringify(batch)).toString('base64');
  const count = Math.ceil(encoded.length / pieceLength);
  return Array.from(
    { length: count },
    (_, index) => `${count - index - 1} ${encoded.slice(index * pieceLength, (index + 1) * pieceLength)}`,
  );
}

/** Carries messages, in order, to every server process on the database, this one included. */
export async function openBus<Message>(sql: Database, listener: BusListener<Message>): Promise<Bus<Message>> {
  let received = '';
  const subscription = await sql.listen(
    channel,
    (piece) => {
      const [piecesLeft, text] = piece.split(' ');
      received += text;
      if (piecesLeft !== '0') return;
      const batch = JSON.parse(Buffer.from(received, 'base64').toString()) as Message[];
      received = '';
      for (const message of batch) listener.onMessage(message);
    },
    () => {
      received = '';
      listener.onGap();
    },
  );

  const waiting: Message[] = [];
  let sending: Promise<void> | undefined;

  // NOTIFY takes a database-wide lock, so whatever arrives during one send shares the next.
  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const pieces = toPieces(waiting.splice(0));
      // One statement, so that no other process's pieces come between these.
      await sql`select pg_notify(${channel}, piece) from unnest(${pieces}::text[]) piece`.catch((error) =>
        listener.onFault(error),
      );
    }
    sending = undefined;
  }

  return {
    publish(message) {
      waiting.push(message);
      sending ??= sendWaiting();
    },
    async close() {
      await sending;
      await subscription.unlisten();
    },
  };
}

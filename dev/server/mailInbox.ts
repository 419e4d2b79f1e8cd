import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SIGN_IN_CODE_LENGTH } from '@fairsies/contract';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface InboxMessage {
  to: string;
  subject: string;
  code: string;
  receivedAt: Date;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: InboxMessage[];
  getLatestCode(email: string): string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailInbox(port = 0): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = CODE_PATTERN.exec(text)?.[0] ?? '';
        for (const { address } of envelope.rcptTo)
          messages.push({ to: address, subject, code, receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP inbox connection failed: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestCode(email) {
      const message = messages.findLast(({ to }) => to === email);
      if (!message) throw new Error(`The inbox has no message for ${email}`);
      return message.code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

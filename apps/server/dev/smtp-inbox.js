import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on an ephemeral loopback port. It keeps `messages` in memory, newest first.
 * `serverOptions` go to smtp-server.
 */
export async function startSmtpInbox(serverOptions) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ messageId, subject, text, html, replyTo }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        messages.unshift({
          to,
          subject,
          text,
          html: html || null,
          replyTo: replyTo?.text ?? null,
          messageId,
          receivedAt: new Date(),
        });
        callback();
      }, callback);
    },
    ...serverOptions,
  });
  // A client that disconnects in the middle of a message must not stop the inbox.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    findMessages: (recipient) => messages.filter(({ to }) => to === recipient.toLowerCase()),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

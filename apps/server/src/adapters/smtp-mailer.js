import { createTransport } from 'nodemailer';
import { hasLoopbackHost } from '../common/loopback.js';

const CONNECT_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 8000;

/** @returns {import('../common/injection-tokens.js').Mailer} */
export function createSmtpMailer({ smtpUrl, mailFrom, isTlsRequired = !hasLoopbackHost(smtpUrl) }) {
  // The URL is not passed whole, because nodemailer would let its query switch TLS off.
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: isTlsRequired,
    ignoreTLS: !isTlsRequired,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  const [, senderDomain] = /@([\w.-]+)>?$/.exec(mailFrom);

  return {
    async sendMail({ to, replyTo, id, subject, text, html }) {
      try {
        await transport.sendMail({
          from: mailFrom,
          // An address object is never split into several recipients.
          to: { address: to },
          replyTo: replyTo && { address: replyTo },
          messageId: id && `<${id}@${senderDomain}>`,
          subject,
          text,
          html,
        });
      } catch (error) {
        error.isRecipientRejected = error.command === 'RCPT TO' && error.responseCode >= 500;
        throw error;
      }
    },
  };
}

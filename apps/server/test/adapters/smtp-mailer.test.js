import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSmtpInbox } from '../../dev/smtp-inbox.js';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer.js';
import { renderMail } from '../../src/common/render-mail.js';

const MAIL = { to: 'noura@example.com', subject: 'عنوان', text: 'نص' };
const MAIL_FROM = 'مظلّة <no-reply@mizalla.example>';

async function startInbox(testContext, serverOptions) {
  const inbox = await startSmtpInbox(serverOptions);
  testContext.after(inbox.close);
  return inbox;
}

for (const [name, disabledCommands] of [
  ['offers no STARTTLS', ['STARTTLS']],
  ['has an untrusted certificate', []],
]) {
  test(`when TLS is required, nothing is sent to a server that ${name}`, async (testContext) => {
    const inbox = await startInbox(testContext, { disabledCommands, logger: false });
    const smtpUrl = `${inbox.url}?requireTLS=false&tls.rejectUnauthorized=false`;
    await assert.rejects(
      createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM, isTlsRequired: true }).sendMail(MAIL),
    );
    assert.deepEqual(inbox.messages, []);
  });
}

test('the credentials of SMTP_URL are percent-decoded', async (testContext) => {
  const logins = [];
  const inbox = await startInbox(testContext, {
    onAuth({ username, password }, _session, callback) {
      logins.push([username, password]);
      callback(null, { user: username });
    },
  });
  const smtpUrl = inbox.url.replace('//', '//user%40example.com:p%3Ass@');
  await createSmtpMailer({ smtpUrl, mailFrom: MAIL_FROM }).sendMail(MAIL);
  assert.deepEqual(logins, [['user@example.com', 'p:ss']]);
});

test("a mail's id becomes its Message-ID", async (testContext) => {
  const inbox = await startInbox(testContext);
  await createSmtpMailer({ smtpUrl: inbox.url, mailFrom: MAIL_FROM }).sendMail({
    ...MAIL,
    id: 'abc',
  });
  assert.equal(inbox.messages[0].messageId, '<abc@mizalla.example>');
});

test("a mail's texts are escaped in its HTML", () => {
  assert.doesNotMatch(
    renderMail({ title: '<i>', highlight: '<i>', paragraphs: ['<i>'] }).html,
    /<i>/,
  );
});

import { createTransport } from 'nodemailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Sends plain-text mail through the server that `SMTP_URL` names. */
export function createSmtpMailer({ SMTP_URL, MAIL_FROM }, { timeoutMs = 8000 } = {}) {
  const transport = createTransport(
    {
      url: SMTP_URL,
      // Otherwise a server that offers no STARTTLS gets the password and the codes in the clear.
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(SMTP_URL).hostname),
      // Someone is waiting for a sign-in code, and nodemailer's own limits run to minutes.
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  return {
    async send({ to, subject, text }) {
      // As a string, `to` would be parsed as a list of addresses.
      await transport.sendMail({ to: { name: '', address: to }, subject, text }).catch(fail);
    },
    close: () => transport.close(),
  };
}

/**
 * A server's refusal quotes the recipient, who must stay out of the log, so only its codes go on.
 * `permanent` says that this mailbox will never take the message.
 */
function fail({ code, command, responseCode, response, message }) {
  const quotesNobody = !response && code !== 'EENVELOPE';
  const facts = [code, command, responseCode, quotesNobody && message].filter(Boolean).join(', ');
  const permanent = command === 'RCPT TO' && responseCode >= 500;
  throw Object.assign(new Error(`The e-mail was not sent (${facts})`), { permanent });
}

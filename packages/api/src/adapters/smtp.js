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
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
    close: () => transport.close(),
  };
}

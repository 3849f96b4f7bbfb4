import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** Sends plain-text mail through the operator's SMTP server. Null when none is set. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text }),
  };
}

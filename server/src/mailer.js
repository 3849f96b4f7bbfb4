import { once } from 'node:events';
import { Socket } from 'node:net';
import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** Sends plain-text mail through the operator's SMTP server. Null when none is set. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  return {
    /** Nodemailer's limits are on silence, so a server that drips its answers would pass them all. */
    async send({ to, subject, text }) {
      const socket = new Socket();
      const transport = nodemailer.createTransport({ url: smtpUrl, socket });
      const deadline = AbortSignal.timeout(TIMEOUT_MS);
      await Promise.race([
        transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text }),
        once(deadline, 'abort').then(() => Promise.reject(deadline.reason)),
      ]).catch((error) => {
        socket.destroy();
        throw error;
      });
    },
  };
}

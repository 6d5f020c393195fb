import type { ServerConfig } from "../config";

// The app offers a retry after 10 s, and should have heard by then that the mail cannot go.
const SMTP_TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server took the mail. */
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Pick<ServerConfig, "SMTP_URL" | "MAIL_FROM">): Mailer {
  return {
    send: async (mail) => {
      const { createTransport } = await import("nodemailer");
      await createTransport({
        url: config.SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({ ...mail, from: config.MAIL_FROM, headers: { "Auto-Submitted": "auto-generated" } });
    },
  };
}

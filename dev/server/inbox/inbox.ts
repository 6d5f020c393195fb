import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Server } from "node:net";
import type { Readable } from "node:stream";
import { SMTPServer } from "smtp-server";
import { inboxPage, type ReceivedMail } from "./inbox-page";

const LOOPBACK = "127.0.0.1";
const MAILS_KEPT = 200;

export interface InboxOptions {
  /** Free ones are taken by default. */
  smtpPort?: number;
  pagePort?: number;
  print?: (line: string) => void;
}

export interface Inbox {
  smtpUrl: string;
  /** Shows the mails; `/mails.json` under it lists them. */
  pageUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on this machine, which keeps every mail instead of delivering it. */
export async function startInbox({ smtpPort = 0, pagePort = 0, print }: InboxOptions = {}): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const receive = async (message: Readable, to: string): Promise<void> => {
    const { simpleParser } = await import("mailparser");
    const { subject = "", text = "" } = await simpleParser(message);
    mails.unshift({ to, subject, text, receivedAt: new Date() });
    mails.splice(MAILS_KEPT);
    print?.(`Mail to ${to}: ${subject}`);
  };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData: (message, { envelope }, done) => {
      receive(message, envelope.rcptTo.map(({ address }) => address).join(", ")).then(() => done(), done);
    },
  }).on("error", (error: Error) => print?.(`The inbox lost a connection: ${error.message}`));
  const page = createServer((request, response) => {
    const asJson = request.url === "/mails.json";
    response.setHeader("Content-Type", `${asJson ? "application/json" : "text/html"}; charset=utf-8`);
    response.end(asJson ? JSON.stringify(mails) : inboxPage(mails));
  });

  return {
    smtpUrl: `smtp://${await addressOf(smtp.listen(smtpPort, LOOPBACK))}`,
    pageUrl: `http://${await addressOf(page.listen(pagePort, LOOPBACK))}`,
    mails,
    close: async () => {
      page.close().closeAllConnections();
      await new Promise<void>((closed) => smtp.close(closed));
    },
  };
}

async function addressOf(server: Server): Promise<string> {
  await once(server, "listening");
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

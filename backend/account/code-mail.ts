import { CODE_VALID_MIN, type Language } from "@gratweg/core/contract/account";
import type { Mail } from "../mail/mailer";

const WORDS: Record<Language, Record<"subject" | "lead" | "validity" | "notYou", string>> = {
  en: {
    subject: "is your Gratweg code",
    lead: "Enter this code in Gratweg to sign in:",
    validity: `It works once, within ${CODE_VALID_MIN} minutes.`,
    notYou: "If you did not ask for it, you can ignore this email. Nobody can sign in without the code.",
  },
  de: {
    subject: "ist dein Gratweg-Code",
    lead: "Gib diesen Code in Gratweg ein, um dich anzumelden:",
    validity: `Er gilt einmal und ${CODE_VALID_MIN} Minuten lang.`,
    notYou:
      "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren. Ohne den Code kann sich niemand anmelden.",
  },
};

/** The body holds no text from a user, and nothing that loads from a server. */
export function writeCodeMail(to: string, code: string, language: Language): Mail {
  const { subject, lead, validity, notYou } = WORDS[language];
  return {
    to,
    subject: `${code} ${subject}`,
    text: `${lead}\n\n${code}\n\n${validity}\n${notYou}\n`,
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;background:#f4f1ea;color:#1d2420;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:420px;margin:auto;padding:28px;background:#fff;border-radius:8px">
<p style="margin:0;color:#1f4d3a;font-size:20px;font-weight:700">Gratweg</p>
<p>${lead}</p>
<p style="margin:0;font-size:36px;font-weight:700;letter-spacing:8px">${code}</p>
<p>${validity}</p>
<p style="margin:0;color:#5c635e;font-size:14px">${notYou}</p>
</div>
</body>
</html>`,
  };
}

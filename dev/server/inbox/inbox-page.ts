import escapeHtml from "escape-html";

const REFRESH_S = 5;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export function inboxPage(mails: ReceivedMail[]): string {
  const cards = mails.map(
    ({ to, subject, text, receivedAt }) => `<article>
<small>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</small>
<h2>${escapeHtml(subject)}</h2>
<p>${escapeHtml(text)}</p>
</article>`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="${REFRESH_S}">
<title>Gratweg: local inbox</title>
<style>
body { max-width: 560px; margin: 32px auto; padding: 0 16px; background: #f4f1ea; color: #1d2420; font: 16px/1.5 system-ui }
h1 { color: #1f4d3a }
h2 { margin: 4px 0 }
article { margin: 12px 0; padding: 16px; background: #fff; border: 1px solid #ddd8cc; border-radius: 8px }
article p { margin: 0; white-space: pre-wrap }
</style>
<h1>Local inbox</h1>
${cards.join("\n") || "<p>No mail yet. Sign in to the app with any address, and its code shows here.</p>"}
</html>`;
}

import type { MailMessage } from '../../adapters/mailer';

const APP_NAME = 'Car Spotting Social';
const IGNORE_NOTICE = 'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.';

/** `code` holds only digits and `email` is not rendered, so nothing needs HTML escaping. */
export function buildSignInMail(email: string, code: string, lifetimeMinutes: number): MailMessage {
  const instruction = `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`;
  return {
    to: email,
    subject: `${code} is your ${APP_NAME} code`,
    text: `Your sign-in code is ${code}\n\n${instruction}\n\n${IGNORE_NOTICE}\n\n${APP_NAME}\n`,
    html: /* html */ `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your sign-in code</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f5f5f2;font-family:-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
    <tr><td style="padding:32px 28px;border-radius:20px;background:#111317;color:#f5f5f2">
      <p style="margin:0 0 28px;font-size:13px;font-weight:700;letter-spacing:2px;text-transform:uppercase;color:#ffc61a">${APP_NAME}</p>
      <h1 style="margin:0 0 16px;font-size:24px;line-height:30px">Your sign-in code</h1>
      <p style="margin:0 0 20px;padding:16px 0 16px 8px;border-radius:12px;background:#ffc61a;color:#111317;font:700 36px/44px Menlo,Consolas,monospace;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;font-size:16px;line-height:24px;color:#c9ccd2">${instruction}</p>
    </td></tr>
    <tr><td style="padding:20px 28px;font-size:13px;line-height:20px;color:#5b616e">${IGNORE_NOTICE}</td></tr>
  </table>
</body>
</html>`,
  };
}

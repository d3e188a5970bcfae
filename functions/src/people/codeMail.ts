import { SIGN_IN_CODE } from '@/domain/codes';
import type { Mail } from './mailer';

const SANS = `'DM Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif`;
const MONO = `'DM Mono', ui-monospace, Menlo, Consolas, monospace`;

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE.validMinutes} minutes. It works once.`;
const REASSURANCE = 'Didn’t ask for a code? You can ignore this mail: nobody can sign in without it.';

/** Rock pillars in the colours of the grades, built from table cells since mail apps block pictures. */
const PILLARS = [
  [14, '#C8D4C8'],
  [26, '#C8D4C8'],
  [20, '#A0BBAA'],
  [40, '#A0BBAA'],
  [56, '#78A28C'],
  [44, '#78A28C'],
  [68, '#306E6F'],
  [92, '#306E6F'],
  [76, '#8B6F5C'],
  [52, '#8B6F5C'],
  [62, '#634739'],
  [34, '#3A2018'],
] as const;

const skyline = PILLARS.map(
  ([height, color]) =>
    `<td valign="bottom"><div style="height:${height}px;background:${color};border-radius:12px 5px 0 0"></div></td>`,
).join('');

const table = (style: string, rows: string) =>
  `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">${rows}</table>`;

const card = (code: string) =>
  table(
    'background:#FFFFFF;border-radius:16px;overflow:hidden',
    `<tr><td style="padding:28px 24px 12px">
      <h1 style="margin:0;font-size:30px;line-height:36px;font-weight:900;letter-spacing:-1.2px">Ready to climb?</h1>
      <p style="margin:8px 0 20px">Here is your code for signing in to Cragling.</p>
      <p style="margin:0;padding:20px 0 20px 5px;background:#E1ECEB;border-radius:12px;text-align:center;font:500 30px/36px ${MONO};letter-spacing:5px">${code}</p>
      <p style="margin:16px 0 0;color:#636166">${INSTRUCTION}</p>
    </td></tr>
    <tr><td aria-hidden="true">${table('table-layout:fixed', `<tr>${skyline}</tr>`)}</td></tr>`,
  );

const page = (code: string) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Cragling code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#F4F3F2">${table(
    `max-width:440px;margin:0 auto;color:#1C1C1E;font:15px/22px ${SANS}`,
    `<tr><td style="padding:0 24px 16px;color:#306E6F;font-size:22px;font-weight:900;letter-spacing:-0.8px">Cragling</td></tr>
    <tr><td>${card(code)}</td></tr>
    <tr><td style="padding:16px 24px 0;color:#636166;font-size:13px;line-height:19px">${REASSURANCE}</td></tr>`,
  )}</body>
</html>`;

/** The subject starts with the code, so that it can be read from a notification. */
export const codeMail = (code: string): Mail => ({
  subject: `${code} is your Cragling code`,
  text: ['Here is your code for signing in to Cragling:', code, INSTRUCTION, REASSURANCE].join('\n\n'),
  html: page(code),
});

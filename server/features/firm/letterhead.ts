import type { Logo } from '@shared/contracts/firm';
import { describeRegistration } from '@shared/firm';
import type { Db } from '../../platform/db';
import { escapeHtml } from '../../platform/html';
import type { Letterhead } from '../../platform/mail/transport';
import { getFirm } from './queries';

const LOGO_ID = 'logo@portal';
const LOGO_HEIGHT = 48;

/** Only the portal's own addresses become links. What people typed stays text. */
function toHtml(text: string, { width, height }: Logo, appUrl: string): string {
  const toLine = (line: string): string =>
    line
      .split(' ')
      .map(escapeHtml)
      .map((word) => (word.startsWith(`${appUrl}/`) ? `<a href="${word}">${word}</a>` : word))
      .join(' ');
  const size = `width="${Math.round((width / height) * LOGO_HEIGHT)}" height="${LOGO_HEIGHT}"`;
  return `<p><img src="cid:${LOGO_ID}" alt="" ${size}></p>
<p style="font: 15px/1.5 sans-serif">${text.split('\n').map(toLine).join('<br>\n')}</p>`;
}

/** Signs an email as the firm. The logo travels inside it, so that opening it asks nothing of any server. */
export async function addLetterhead(db: Db, body: string, appUrl: string): Promise<Letterhead> {
  const firm = await getFirm(db);
  const { name, logo } = firm;
  const signature = [name, describeRegistration(firm)].filter(Boolean).join('\n');
  const text = signature ? `${body}\n\n-- \n${signature}` : body;
  return {
    senderName: name,
    text,
    ...(logo && {
      html: toHtml(text, logo, appUrl),
      attachments: [{ filename: 'logo.png', cid: LOGO_ID, content: logo.dataUrl.split(',')[1], encoding: 'base64' }],
    }),
  };
}

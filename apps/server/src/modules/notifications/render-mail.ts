import escape from 'escape-html';
import { colors, fonts, radii, space, typeScale } from '@sesafar/design-tokens';
import type { Language } from '@sesafar/rules';
import { words, type Message } from '../../locales';

/** Styles are inline because mail programs drop style sheets. */
export function renderMail({ title, body, language }: Message & { language: Language }, link?: string): string {
  const { open, footer } = words[language].mail;
  const onOlive = `background:${colors.olive};color:${colors.white};font-weight:bold`;
  const button = `display:inline-block;padding:${space.md}px ${space.xl}px;border-radius:${radii.control}px;text-decoration:none;${onOlive}`;
  return `<!doctype html>
<html lang="${language}">
<body style="margin:0;background:${colors.paper};color:${colors.text};font:${typeScale.body.fontSize}px/1.5 ${fonts.systemStack}">
<div style="padding:${space.lg}px;text-align:center;font-size:${typeScale.title.fontSize}px;${onOlive}">Sesafar</div>
<div style="max-width:34em;margin:${space.xl}px auto;padding:${space.xl}px;border-radius:${radii.banner}px;background:${colors.white}">
<h1 style="margin:0;font-size:${typeScale.title.fontSize}px">${escape(title)}</h1>
<p style="white-space:pre-line">${escape(body)}</p>
${link ? `<a href="${escape(link)}" style="${button}">${open}</a>` : ''}
</div>
<p style="text-align:center;color:${colors.muted};font-size:${typeScale.caption.fontSize}px">${footer}</p>
</body>
</html>`;
}

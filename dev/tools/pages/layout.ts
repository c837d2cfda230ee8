import { createRequire } from 'node:module';
import { Router, static as serveFolder } from 'express';
import { colors, fonts } from '@sesafar/design-tokens';
import type { Language } from '@sesafar/rules';
import { inProject } from '../../environment';
import { html, type Html } from './html';

const TITLE_FONT = createRequire(import.meta.url).resolve('@expo-google-fonts/fahkwang/Fahkwang_700Bold.ttf');
const SEAL = inProject('apps/mobile/assets/art/seal.webp');
const tokens = Object.entries({ ...colors, font: fonts.systemStack }).map(([name, value]) => `--${name}: ${value};`);

export const pageAssets = Router()
  .get('/tokens.css', (_request, response) => response.type('css').send(`:root { ${tokens.join(' ')} }`))
  .get('/title.ttf', (_request, response) => response.sendFile(TITLE_FONT, { dotfiles: 'allow' }))
  .get('/seal.webp', (_request, response) => response.sendFile(SEAL, { dotfiles: 'allow' }))
  .use(serveFolder(inProject('dev/tools/pages/assets')));

interface PageParts {
  language: Language;
  title: string;
  width: 'narrow' | 'wide';
  /** A link at the end of the header. */
  action?: Html;
  content: Html;
}

export function layout({ language, title, width, action, content }: PageParts): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sesafar</title>
        <link rel="icon" href="/assets/seal.webp" />
        <link rel="stylesheet" href="/assets/tokens.css" />
        <link rel="stylesheet" href="/assets/style.css" />
      </head>
      <body class="${width}">
        <header>
          <img src="/assets/seal.webp" alt="Sesafar" width="40" height="40" />
          <h1>${title}</h1>
          ${action}
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}

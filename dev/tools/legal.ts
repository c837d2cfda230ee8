import { Router } from 'express';
import { html } from './pages/html';
import { layout } from './pages/layout';

function samplePage(title: string, setting: string): string {
  const content = html`<section class="stack">
    <h2>This is a sample</h2>
    <p>The operator publishes its own ${title.toLowerCase()}, and gives the address as <code>${setting}</code>.</p>
    <p>Without that setting, the app shows no link.</p>
  </section>`;
  return layout({ language: 'en', title, width: 'narrow', content });
}

/** Stands in for the operator's own site. */
export const sampleLegalPages = Router()
  .get('/legal/terms', (_request, response) => response.send(samplePage('Terms of service', 'TERMS_URL')))
  .get('/legal/privacy', (_request, response) => response.send(samplePage('Privacy policy', 'PRIVACY_URL')));

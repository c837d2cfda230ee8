import { Router, static as serveFolder } from 'express';
import { inProject } from '../environment';
import { html } from './pages/html';

const SCENES = ['kaaba', 'nabawi', 'quba', 'mountain', 'flight', 'skyline'];

/** Stands in for a video provider: a day passes over whichever scene the id names. */
function playerPage(sourceId: string): string {
  const scene = SCENES.find((name) => sourceId.includes(name)) ?? 'kaaba';
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sample player</title>
        <link rel="stylesheet" href="/assets/tokens.css" />
        <link rel="stylesheet" href="/assets/player.css" />
      </head>
      <body>
        ${['day', 'dusk', 'night'].map((light) => html`<img src="/scenes/${scene}-${light}.svg" alt="" />`)}
        <footer>
          <label><input type="checkbox" /> Pause</label>
          <span>Sample player: ${sourceId}</span>
        </footer>
      </body>
    </html>`.markup;
}

export const samplePlayer = Router()
  .use('/scenes', serveFolder(inProject('dev/samples/art')))
  .get('/player/:sourceId', ({ params }, response) => response.send(playerPage(params.sourceId)));

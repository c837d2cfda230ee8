import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { createHttpGateway } from '../adapters/http-gateway';
import { gatewayCases } from '../gateway-check';
import type { Charge } from '../outside';
import type { Settings } from '../settings';
import { reasonOf, runCommand } from './run-command';

const say = (line: string): void => void process.stdout.write(`${line}\n`);

/** Stands where the server would, and collects the callbacks whose signature holds. */
async function hearCallbacks(settings: Settings['gateway'], port: number): Promise<Charge[]> {
  const heard: Charge[] = [];
  const { verifyCallback } = createHttpGateway(settings);
  const server = createServer(async (request, response) => {
    const charge = verifyCallback(await text(request).catch(() => ''), request.headers as Record<string, string>);
    if (charge) heard.push(charge);
    response.writeHead(charge ? 204 : 401, { Connection: 'close' }).end();
  });
  await once(server.listen(port).unref(), 'listening');
  return heard;
}

await runCommand(async () => {
  const { GATEWAY_URL: url, GATEWAY_KEY: key, GATEWAY_WEBHOOK_SECRET: webhookSecret } = process.env;
  if (!url || !key || !webhookSecret)
    throw new Error("Set GATEWAY_URL, GATEWAY_KEY and GATEWAY_WEBHOOK_SECRET to those of the gateway's test mode.");
  const settings = { url: url.replace(/\/+$/, ''), key, webhookSecret };
  const port = parseArgs({ options: { 'callback-port': { type: 'string' } } }).values['callback-port'];
  const callbacks = port ? await hearCallbacks(settings, Number(port)) : undefined;
  const askToPay = (page: string): void => say(`Pay this test charge by a method that can be refunded: ${page}`);

  let failed = 0;
  for (const [name, run] of gatewayCases({ settings, callbacks, askToPay })) {
    const fault = await run().then(() => undefined, reasonOf);
    if (fault) failed++;
    say(fault ? `FAILED ${name}: ${fault}` : `ok ${name}`);
  }
  if (failed > 0) throw new Error(`The gateway failed ${failed} of the protocol's cases.`);
  say(`The gateway passed every case.${port ? '' : ' Callbacks were not checked: see --callback-port.'}`);
});

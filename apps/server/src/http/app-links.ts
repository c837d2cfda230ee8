import { Router } from 'express';
import { APP_ID } from '@sesafar/rules';
import type { Settings } from '../settings';
import { sendJson } from './exchange';

/** Tells iOS and Android that the phone app may open this site's links. */
export function serveAppLinks({ iosTeamId, androidCertificate }: Settings): Router {
  const details = iosTeamId ? [{ appIDs: [`${iosTeamId}.${APP_ID}`], components: [{ '/': '*' }] }] : [];
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: [androidCertificate] },
  };
  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) =>
      sendJson(response, 200, { applinks: { details } }),
    )
    .get('/.well-known/assetlinks.json', (_request, response) =>
      sendJson(response, 200, androidCertificate ? [statement] : []),
    );
}

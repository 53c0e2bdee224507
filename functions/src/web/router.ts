import { APP_ID, LEGAL_DOCUMENTS, LINK_KINDS, parseLinkPath } from '@jabstep/shared';
import { onRequest, type Request } from 'firebase-functions/https';
import { unsubscribeFromReminders } from '../notifications/reminderSubscription';
import { androidCertificateSha256, appleTeamId } from '../platform/settings';
import {
  NOT_FOUND_PAGE,
  renderLandingPage,
  renderLegalPage,
  UNSUBSCRIBE_PROMPT_PAGE,
  UNSUBSCRIBED_PAGE,
} from './pages';

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

/** Returns the file that lets iOS or Android open this domain's links in the app. */
function getAppAssociation(path: string): object | null {
  if (path === '/.well-known/apple-app-site-association') {
    const components = LINK_KINDS.map((kind) => ({ '/': `/${kind}/*` }));
    return {
      applinks: { details: [{ appIDs: [`${appleTeamId.value()}.${APP_ID}`], components }] },
    };
  }
  if (path === '/.well-known/assetlinks.json') {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: androidCertificateSha256.value().split(/\s*,\s*/),
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
  return null;
}

async function renderPage({ path, url, method }: Request): Promise<string | null> {
  const [section, parameter] = path.split('/').filter(Boolean);
  if (section === 'legal') {
    const legalDocument = new Map(Object.entries(LEGAL_DOCUMENTS)).get(parameter ?? '');
    return legalDocument ? renderLegalPage(legalDocument) : null;
  }
  if (section === 'unsubscribe' && parameter) {
    // Mail scanners follow links, so a GET request must not unsubscribe.
    if (method !== 'POST') return UNSUBSCRIBE_PROMPT_PAGE;
    return (await unsubscribeFromReminders(parameter)) ? UNSUBSCRIBED_PAGE : null;
  }
  const target = parseLinkPath(url);
  return target && renderLandingPage(target);
}

export const links = onRequest(async (request, response) => {
  const association = getAppAssociation(request.path);
  if (association) {
    response.json(association);
    return;
  }
  const page = await renderPage(request);
  response
    .status(page ? 200 : 404)
    .set(PAGE_HEADERS)
    .send(page ?? NOT_FOUND_PAGE);
});

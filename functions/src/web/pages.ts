import { APP_ID, createAppLink, type LegalDocument, type LinkTarget } from '@jabstep/shared';
import { appStoreUrl, supportEmail } from '../platform/settings';
import {
  renderButton,
  renderLayout,
  renderLink,
  renderParagraph,
  renderPostButton,
  renderSubheading,
} from './html';

const LANDING_TITLES: Record<LinkTarget['kind'], string> = {
  player: 'Play me on Jabstep',
  game: 'A game is waiting for you',
  run: 'Join this run',
  invite: 'You are invited to a group',
  tournament: 'Follow this tournament',
};

/** The page behind a shared link. It reads no data, so it cannot reveal any. */
export function renderLandingPage(target: LinkTarget): string {
  return renderLayout(
    target.name ? `Play ${target.name} on Jabstep` : LANDING_TITLES[target.kind],
    [
      renderParagraph(
        'Log your one-on-ones in seconds. Your opponent confirms, and you both get a rating you can trust.',
      ),
      ...(target.kind === 'invite' ? [renderParagraph(`Your invite code is ${target.id}.`)] : []),
      renderButton({ label: 'Open in Jabstep', url: createAppLink(target) }),
      renderSubheading('No app yet?'),
      renderParagraph('Install Jabstep, then open this link again.'),
      renderLink({ label: 'Get it for iPhone', url: appStoreUrl.value() }),
      renderLink({
        label: 'Get it for Android',
        url: `https://play.google.com/store/apps/details?id=${APP_ID}`,
      }),
    ],
  );
}

export function renderLegalPage({ title, sections }: LegalDocument): string {
  return renderLayout(title, [
    ...sections.flatMap(({ heading, text }) => [renderSubheading(heading), renderParagraph(text)]),
    renderSubheading('Support'),
    renderLink({ label: supportEmail.value(), url: `mailto:${supportEmail.value()}` }),
  ]);
}

export const UNSUBSCRIBE_PROMPT_PAGE = renderLayout('Stop game reminders?', [
  renderParagraph('We will no longer mail you about games that wait for your answer.'),
  renderPostButton('Unsubscribe'),
]);
export const UNSUBSCRIBED_PAGE = renderLayout('You are unsubscribed', [
  renderParagraph('You can turn reminders back on in the app, under Settings.'),
]);
export const NOT_FOUND_PAGE = renderLayout('That link does not work', [
  renderParagraph('Check that you copied all of it, or ask for a new one.'),
]);

import { DISPUTE_PENALTY, REPORT_PENALTY } from './moderation/model';

export const MINIMUM_AGE = 13;

export interface LegalDocument {
  title: string;
  sections: { heading: string; text: string }[];
}

export const DELETION_CONSEQUENCES = [
  {
    heading: 'What is removed',
    text: 'Your login, name, photo, city, location, friends, messages, group memberships and places in runs. Your pending games and the runs you host are cancelled.',
  },
  {
    heading: 'What stays',
    text: 'Past games stay in your opponents’ histories under "Former player", as do rating entries and moderation records. A reported message or a dispute’s reason is kept until its case closes.',
  },
];

/** Shown in the app and served as web pages. Update `privacy` whenever stored data changes. */
export const LEGAL_DOCUMENTS = {
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Who can play',
        text: `You must be ${MINIMUM_AGE} or older. If you are under 18, a parent or guardian has to agree to these terms too. One person gets one account, and you answer for what is done with yours.`,
      },
      {
        heading: 'Playing is your own risk',
        text: 'Jabstep records games and helps you find them. We do not organise or supervise games, inspect courts or check who other players are. Meet in public and look after yourself.',
      },
      {
        heading: 'What you post',
        text: 'Your name, photo and messages stay yours. You let us store them and show them as your settings allow. Courts you add become part of the shared map. Post only what you have the right to post.',
      },
      {
        heading: 'Moderation',
        text: 'We do not tolerate abuse or objectionable content. Moderators can cancel games, reverse rating changes, reset names and photos, and suspend accounts that break the community guidelines.',
      },
      {
        heading: 'The service',
        text: 'Jabstep is provided as it is, and may change or be unavailable. Ratings and badges have no cash value. As far as the law allows, we are not liable for losses that come from using it. You can leave at any time by deleting your account.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'What we store',
        text: 'Your sign-in e-mail; your name, photo, position, playstyle and home city; your games, endorsements and rating history; a hidden skill estimate used for matchups; your friends, blocks, groups, messages, runs, tournaments, reports, notifications and settings; and any moderation record about you, including automatic flags for unusual results. Photos are stripped of location tags.',
      },
      {
        heading: 'Location',
        text: 'We store no position until you turn location on. We then keep only your latest position, rounded to about 500 m. Choosing Only me erases it. A court you add is stored at its exact spot, without your name. Jabstep never tracks you in the background.',
      },
      {
        heading: 'Camera and face unlock',
        text: 'The camera only reads QR codes, on your phone. Face unlock is handled by your phone, and we never receive biometric data.',
      },
      {
        heading: 'Who sees what',
        text: 'Other players can always find your name and photo, unless one of you blocks the other. You choose who sees your profile, location and history. Both players of a game always see that game. Moderators see what they need to decide a case.',
      },
      {
        heading: 'Who processes it',
        text: 'Google hosts accounts and data through Firebase and draws the map. Our mail provider delivers e-mail. We show no ads and sell no data.',
      },
      {
        heading: 'How long we keep it',
        text: 'Notifications are kept for 60 days. Crash reports, which name no player, are kept for 30. Counters that limit abuse hold a hash of your account or network address for about two days. Everything else stays until you delete your account.',
      },
      {
        heading: 'Your choices',
        text: 'In Settings you can export your data as a file or delete your account. After deletion, past games, rating entries and moderation records remain under "Former player". A reported message or a dispute’s reason is kept until its case closes.',
      },
    ],
  },
  guidelines: {
    title: 'Community guidelines',
    sections: [
      {
        heading: 'Log real games',
        text: 'Log only games you played, with the real score. Confirm your losses as quickly as your wins. No second accounts and no traded results.',
      },
      {
        heading: 'Dispute honestly',
        text: `Dispute a result only when it is wrong. Losing a dispute costs ${DISPUTE_PENALTY} credibility, and an upheld report costs ${REPORT_PENALTY}.`,
      },
      {
        heading: 'Respect the other player',
        text: 'Talk your game, but no slurs, threats, harassment, sexual content or spam. Never share where someone lives or pretend to be someone else.',
      },
      {
        heading: 'Speak up',
        text: 'You can block any player, and report any player, game or message. A person reviews every report. If someone is in danger, call your local emergency number first.',
      },
    ],
  },
  'delete-account': {
    title: 'Delete your account',
    sections: [
      {
        heading: 'In the app',
        text: 'Open Me, then Settings, then Delete account, and confirm your sign-in. Deletion is immediate and cannot be undone.',
      },
      {
        heading: 'Without the app',
        text: 'Write to support from the e-mail address of your account and ask us to delete it.',
      },
      ...DELETION_CONSEQUENCES,
    ],
  },
} satisfies Record<string, LegalDocument>;

export type LegalDocumentName = keyof typeof LEGAL_DOCUMENTS;

import { MODERATION_SCENARIOS } from './moderationScenarios';
import { TOURNAMENT_SCENARIOS } from './tournamentScenarios';

/**
 * How to reach each screen of the sample city without changing its data. Chromium and both
 * jest-expo presets run the same list.
 *
 * `login` is a key of TEST_LOGINS, `null` for signed out, and defaults to `regular`. A step is the
 * label of a control to tap, or `{ field, text }` to type. `text` must show at the end.
 */
export const SCENARIOS = [
  { name: 'sign-in', login: null, steps: [], text: /CHECK BALL/ },
  {
    name: 'sign-up-invalid',
    login: null,
    steps: ['I am new', { field: 'Password', text: 'short' }, 'Create account'],
    text: /Use at least 8/,
  },
  {
    name: 'reset-password',
    login: null,
    steps: ['Forgot password'],
    text: /we will send you a link/,
  },
  { name: 'create-player', login: 'withoutPlayer', steps: [], text: /Opponents search for this/ },
  {
    name: 'create-player-invalid',
    login: 'withoutPlayer',
    steps: [{ field: 'Home city', text: 'bro' }, 'Start playing'],
    text: /^Brooklyn$/,
  },
  { name: 'terms', login: 'withoutPlayer', steps: ['terms'], text: /Playing is your own risk/ },
  { name: 'home-empty', login: 'rookie', steps: [], text: /No games yet/ },
  { name: 'groups-empty', login: 'rookie', steps: ['Groups'], text: /No groups yet/ },
  {
    name: 'group-as-visitor',
    login: 'rookie',
    steps: ['Groups', { field: 'Search open groups', text: 'east' }, /^Eastside Gym/],
    text: /^Jay Rook$/,
  },
  { name: 'discover-without-location', login: 'rookie', steps: ['Discover'], text: /^Jay Rook$/ },
  { name: 'home', steps: [], text: /You beat Maya K/ },
  { name: 'inbox', steps: [/^Inbox/], text: /Sam W wants to be friends/ },
  { name: 'log-game', steps: ['Log game', 'Dre O', '21 points', '17 points'], text: /% to win/ },
  {
    name: 'log-game-search',
    steps: ['Log game', { field: 'Search players', text: 'pena' }],
    text: /SG · Shooter/,
  },
  { name: 'log-game-court', steps: ['Log game', /pick a court/], text: /Parade Ground/ },
  {
    name: 'log-game-endorse',
    steps: ['Log game', 'Dre O', /^Endorse Dre O/, 'Handles', 'Lockdown', 'Shot Maker'],
    text: /up to 2 endorsements/,
  },
  { name: 'confirm-game', steps: [/^Review/], text: /Confirming moves your rating/ },
  { name: 'dispute', steps: [/^Review/, 'Dispute'], text: /A moderator decides/ },
  { name: 'game-pending', steps: [/^Luis Peña.*Pending/], text: /Waiting for Luis Peña/ },
  { name: 'game-disputed', steps: [/^TJ Hoops.*Disputed/], text: /the lights went out/ },
  { name: 'game-final', steps: [/^Dre O.*won 21–17/], text: /Bronze unlocked/ },
  { name: 'share-card', steps: [/^Dre O.*won 21–17/, 'Share'], text: /Got next/ },
  { name: 'qr-code', steps: ['QR code'], text: /Have your opponent scan/ },
  { name: 'qr-camera-denied', steps: ['QR code', 'Scan'], text: /Camera is off/ },
  { name: 'discover', steps: ['Discover'], text: /about [\d.]+ km/ },
  { name: 'discover-filters', steps: ['Discover', 'Filters'], text: /Lowest rating/ },
  { name: 'court', steps: [/^Pier 2, All levels/, /^Pier 2, Park/], text: /holds the crown/ },
  { name: 'add-court', steps: ['Discover', 'Courts', 'Add a court'], text: /Where is it/ },
  { name: 'matchups', steps: ['More matchups'], text: /% to win/ },
  { name: 'new-challenge', steps: ['More matchups', /^Challenge (?!vs)/], text: /It lapses if/ },
  { name: 'challenge', steps: [/^Challenge vs Dre O/], text: /Needs your answer/ },
  { name: 'rankings', steps: [/in Brooklyn$/], text: /You · \d+/ },
  { name: 'rating-guide', steps: [/in Brooklyn$/, 'How ratings work'], text: /Try it/ },
  { name: 'runs', steps: ['Runs'], text: /1050\+/ },
  { name: 'run', steps: [/^Pier 2, All levels/], text: /Who is going/ },
  { name: 'run-form', steps: ['Runs', 'Create run'], text: /Minimum rating/ },
  { name: 'groups', steps: ['Groups'], text: /Pier Pressure/ },
  { name: 'group', steps: ['Groups', /^Eastside Gym, Gym/], text: /^Admin$/ },
  { name: 'group-form', steps: ['Groups', 'Create group'], text: /Who can join/ },
  {
    name: 'group-invite',
    steps: ['Groups', /^Eastside Gym, Gym/, 'Invite players'],
    text: /Anyone with it can join/,
  },
  {
    name: 'group-bans',
    steps: ['Groups', /^Eastside Gym, Gym/, 'Group options', 'Banned players'],
    text: /Nobody banned/,
  },
  {
    name: 'join-group',
    steps: ['Groups', 'Enter invite code', { field: 'Invite code', text: 'zzzz-zzzz' }],
    text: /wrong, expired or revoked/,
  },
  { name: 'chat', steps: ['Groups', /^Eastside Gym, Gym/, /^Chat/], text: /I want that rematch/ },
  { name: 'me', steps: ['Me'], text: /Rim Protector/ },
  { name: 'edit-player', steps: ['Me', 'Edit player'], text: /Point guard/ },
  { name: 'history', steps: ['History'], text: /^Dre O$/ },
  { name: 'history-filter', steps: ['History', 'Filter'], text: /Filter games/ },
  { name: 'stats', steps: ['History', 'Stats'], text: /Last played/ },
  { name: 'badges', steps: ['History', 'Badges'], text: /Silver at 15/ },
  { name: 'friends', steps: ['Me', /^Friends/], text: /Wants to be friends/ },
  { name: 'profile', steps: [/^Dre O.*won 21–17/, 'Profile of Dre O'], text: /Rim Protector/ },
  {
    name: 'profile-private',
    steps: ['Me', /^Friends/, { field: 'Search players', text: 'ghost' }, /^Ghost/],
    text: /Private profile/,
  },
  { name: 'report', steps: [/^Review/, 'Report this game'], text: /You are reporting/ },
  { name: 'settings', steps: ['Me', 'Settings'], text: /Face unlock/ },
  { name: 'privacy', steps: ['Me', 'Settings', /^Privacy, Who/], text: /Your position is stored/ },
  {
    name: 'notification-settings',
    steps: ['Me', 'Settings', 'Notifications'],
    text: /E-mail reminders/,
  },
  { name: 'blocked-players', steps: ['Me', 'Settings', 'Blocked players'], text: /Nobody blocked/ },
  {
    name: 'delete-account',
    steps: ['Me', 'Settings', 'Delete account'],
    text: /This cannot be undone/,
  },
  ...TOURNAMENT_SCENARIOS,
  ...MODERATION_SCENARIOS,
].map((scenario) => ({ login: 'regular', ...scenario }));

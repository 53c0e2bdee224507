import { randomInt, randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/logins';
import { fillFields, tapControls } from '../support/browser';

/** Returns the new account's e-mail address. */
export async function signUp(page) {
  const email = `${randomUUID()}@example.test`;
  await tapControls(page, 'I am new');
  await fillFields(page, { 'E-mail': email, Password: TEST_PASSWORD });
  await tapControls(page, 'Create account');
  return email;
}

export async function fillPlayerForm(page, name = `New ${randomInt(1e9)}`) {
  await fillFields(page, { Name: name, 'Home city': 'Testville' });
  await tapControls(page, 'SG', 'Shooter', 'I am 13 or older');
}

export async function signUpAndCreatePlayer(page) {
  await signUp(page);
  await fillPlayerForm(page);
  await tapControls(page, 'Start playing');
}

export async function pickOpponent(page, opponent) {
  await fillFields(page, { 'Search players': opponent.name });
  await tapControls(page, new RegExp(`^${opponent.name},`));
}

export function signOut(page) {
  return tapControls(page, 'Me', 'Settings', /^Sign out, /, 'Sign out');
}

/** In a browser, AsyncStorage is backed by localStorage. */
export function readPhoneStorage(page) {
  return page.evaluate(() => Object.entries(localStorage).join());
}

/** Journeys share one database, so each takes a city name and a position that no other uses. */
export function createEmptyCity() {
  return {
    homeCity: `City ${randomInt(1e9)}`,
    location: { lat: randomInt(-50, 30), lng: randomInt(-170, 170) },
  };
}

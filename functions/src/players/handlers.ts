export { suggestCities } from './cities';
export { createPlayer, updatePlayer, updateSettings } from './details';
export { setLocation, setPrivacy } from './location';
export { getProfile } from './profile';
export { lookUpNames, searchPlayers } from './search';

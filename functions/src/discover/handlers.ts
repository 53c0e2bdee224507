export { discoverHomeCity } from './homeCity';
export { discover } from './nearby';

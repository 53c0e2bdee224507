import { expect, test } from 'vitest';
import { assertNoSlurs } from './slurFilter';

test.each(['R3tard', 'xxretardxx', 'you f@gs', 'FAGGOT99'])('refuses %s', async (text) => {
  await expect(assertNoSlurs('text', text)).rejects.toMatchObject({
    details: { reason: 'offensive_text' },
  });
});

test.each([
  'Dick Barnett',
  'Kofi Cockburn',
  'Van Dyke',
  'Nigeria Hoops',
  'Sean Fagan',
  'Dyker Beach Park',
  'Temi Fagbenle',
  'SachinKumar',
])('accepts %s', async (text) => {
  await expect(assertNoSlurs('text', text)).resolves.toBeUndefined();
});

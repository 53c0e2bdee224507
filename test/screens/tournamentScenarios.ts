const LIST_STEPS = ['Groups', /^Eastside Gym, Gym/, 'Tournaments'];

export const TOURNAMENT_SCENARIOS = [
  { name: 'tournament-form', steps: [...LIST_STEPS, 'New tournament'], text: /Minutes per match/ },
  { name: 'tournament-draft', steps: [...LIST_STEPS, /^Spring Open/], text: /3 of 32/ },
  { name: 'tournament-bracket', steps: [...LIST_STEPS, /^Winter Ones/], text: /Quarterfinals/ },
  {
    name: 'tournament-match',
    steps: [...LIST_STEPS, /^Winter Ones/, /^Your next match/],
    text: /Both missed it/,
  },
  { name: 'tournament-standings', steps: [...LIST_STEPS, /^Night League/], text: /^Champion$/ },
  {
    name: 'tournament-schedule',
    steps: [...LIST_STEPS, /^Night League/, 'Schedule'],
    text: /10 matches/,
  },
  { name: 'tournament-ladder', steps: [...LIST_STEPS, /^Gym Ladder/], text: /^Challenged by/ },
];

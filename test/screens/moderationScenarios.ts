const OPEN_STANDING = ['Me', 'Settings', 'Reports and rulings'];

export const MODERATION_SCENARIOS = [
  { name: 'standing', steps: OPEN_STANDING, text: /Your report was dismissed/ },
  { name: 'standing-empty', login: 'rookie', steps: OPEN_STANDING, text: /No rulings/ },
  { name: 'standing-held', login: 'held', steps: ['Why'], text: /Logging put on hold/ },
  { name: 'suspended', login: 'suspended', steps: [], text: /You threatened players/ },
];

export const TEST_PASSWORD = 'check-ball';

export const TEST_LOGINS = {
  regular: 'regular@example.test',
  rival: 'rival@example.test',
  rookie: 'rookie@example.test',
  withoutPlayer: 'new@example.test',
  held: 'held@example.test',
  suspended: 'suspended@example.test',
  moderator: 'moderator@example.test',
};

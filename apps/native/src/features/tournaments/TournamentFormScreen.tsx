export function TournamentFormScreen() {
  return null;
}

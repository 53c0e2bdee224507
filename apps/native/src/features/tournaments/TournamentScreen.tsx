export function TournamentScreen() {
  return null;
}

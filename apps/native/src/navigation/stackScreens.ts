import type { ComponentType } from 'react';
import { ChatScreen } from '../features/chat/ChatScreen';
import { AddCourtScreen } from '../features/courts/AddCourtScreen';
import { CourtScreen } from '../features/courts/CourtScreen';
import { FriendsScreen } from '../features/friends/FriendsScreen';
import { DisputeScreen } from '../features/games/DisputeScreen';
import { GameScreen } from '../features/games/GameScreen';
import { GroupBansScreen } from '../features/groups/GroupBansScreen';
import { GroupFormScreen } from '../features/groups/GroupFormScreen';
import { GroupInviteScreen } from '../features/groups/GroupInviteScreen';
import { GroupScreen } from '../features/groups/GroupScreen';
import { JoinGroupScreen } from '../features/groups/JoinGroupScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { InboxScreen } from '../features/inbox/InboxScreen';
import { LogGameScreen } from '../features/logGame/LogGameScreen';
import { MatchupsScreen } from '../features/matchups/MatchupsScreen';
import { EditPlayerScreen } from '../features/player/EditPlayerScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { QrScreen } from '../features/qr/QrScreen';
import { RankingsScreen } from '../features/rankings/RankingsScreen';
import { RatingGuideScreen } from '../features/rankings/RatingGuideScreen';
import { ChallengeScreen } from '../features/runs/ChallengeScreen';
import { RunFormScreen } from '../features/runs/RunFormScreen';
import { RunScreen } from '../features/runs/RunScreen';
import { BlockedPlayersScreen } from '../features/safety/BlockedPlayersScreen';
import { ReportScreen } from '../features/safety/ReportScreen';
import { NotificationSettingsScreen } from '../features/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShareCardScreen } from '../features/share/ShareCardScreen';
import { StandingScreen } from '../features/standing/StandingScreen';
import { TournamentFormScreen } from '../features/tournaments/TournamentFormScreen';
import { TournamentScreen } from '../features/tournaments/TournamentScreen';
import type { RouteName, ScreenProps } from '../lib/routes';

export const STACK_SCREENS = {
  AddCourt: AddCourtScreen,
  BlockedPlayers: BlockedPlayersScreen,
  Challenge: ChallengeScreen,
  Chat: ChatScreen,
  Court: CourtScreen,
  Dispute: DisputeScreen,
  EditPlayer: EditPlayerScreen,
  Friends: FriendsScreen,
  Game: GameScreen,
  Group: GroupScreen,
  GroupBans: GroupBansScreen,
  GroupForm: GroupFormScreen,
  GroupInvite: GroupInviteScreen,
  History: HistoryScreen,
  Inbox: InboxScreen,
  JoinGroup: JoinGroupScreen,
  LogGame: LogGameScreen,
  Matchups: MatchupsScreen,
  NotificationSettings: NotificationSettingsScreen,
  Privacy: PrivacyScreen,
  Profile: ProfileScreen,
  Qr: QrScreen,
  Rankings: RankingsScreen,
  RatingGuide: RatingGuideScreen,
  Report: ReportScreen,
  Run: RunScreen,
  RunForm: RunFormScreen,
  Settings: SettingsScreen,
  ShareCard: ShareCardScreen,
  Standing: StandingScreen,
  Tournament: TournamentScreen,
  TournamentForm: TournamentFormScreen,
} satisfies { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

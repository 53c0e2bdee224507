import type {
  GroupSummary,
  LegalDocumentName,
  LinkTarget,
  RankingScope,
  RunSummary,
} from '@jabstep/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export interface NamedPlayer {
  id: string;
  displayName: string;
}

export type ShareCardContent =
  | { kind: 'player' }
  | { kind: 'rank'; rank: number; scopeName: string }
  | {
      kind: 'result';
      opponentName: string;
      ownScore: number;
      opponentScore: number;
      ratingDelta: number | null;
    };

export type RouteParams = {
  SignIn: undefined;
  ResetPassword: { email: string };
  Legal: { document: LegalDocumentName };
  LoadingPlayer: undefined;
  CreatePlayer: undefined;
  Suspended: undefined;
  Tabs: undefined;
  HomeTab: { screen: 'Home'; pop: true };

  Home: undefined;
  Inbox: undefined;
  LogGame: {
    opponent?: NamedPlayer;
    courtId?: string | null;
    tournamentMatchId?: string;
    challengeId?: string;
  };
  Game: { gameId: string };
  Dispute: { gameId: string };

  Discover: undefined;
  Court: { courtId: string };
  AddCourt: undefined;
  Matchups: undefined;
  Rankings: { scope: RankingScope; scopeId?: string; scopeName?: string };
  RatingGuide: undefined;
  ShareCard: ShareCardContent;

  Runs: undefined;
  Run: { runId: string };
  RunForm: { run?: RunSummary; courtId?: string; groupId?: string };
  Challenge: { opponent: NamedPlayer };

  Groups: undefined;
  Group: { groupId: string };
  GroupForm: { group?: GroupSummary };
  GroupInvite: { groupId: string; groupName: string; isAdmin: boolean };
  GroupBans: { groupId: string };
  JoinGroup: { code?: string };
  Chat: { groupId: string; groupName: string; isAdmin: boolean };
  Tournament: { tournamentId: string };
  TournamentForm: { groupId: string; tournamentId?: string };

  Me: undefined;
  /** `scannedName` lets a scanned stranger be shown and played without a connection. */
  Profile: { playerId: string; scannedName?: string };
  EditPlayer: undefined;
  History: { opponent?: NamedPlayer };
  Qr: { mode: 'show' | 'scan'; isPickingOpponent?: boolean };
  Friends: undefined;
  Report: { player: NamedPlayer; gameId?: string; groupId?: string; messageId?: string };
  Settings: undefined;
  Privacy: undefined;
  NotificationSettings: undefined;
  BlockedPlayers: undefined;
  Standing: undefined;
  DeleteAccount: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Returns a function that closes the current flow and shows Home. */
export function useReturnHome(): () => void {
  const navigation = useAppNavigation();
  return () => {
    const tabNavigation = navigation.getParent<typeof navigation>();
    navigation.popToTop();
    tabNavigation.navigate('HomeTab', { screen: 'Home', pop: true });
  };
}

export function createPushAction<Name extends RouteName>(name: Name, params: RouteParams[Name]) {
  return StackActions.push(name, params);
}

export function createLinkAction({ kind, id, name }: LinkTarget) {
  switch (kind) {
    case 'player':
      return createPushAction('Profile', { playerId: id, scannedName: name });
    case 'game':
      return createPushAction('Game', { gameId: id });
    case 'run':
      return createPushAction('Run', { runId: id });
    case 'invite':
      return createPushAction('JoinGroup', { code: id });
    case 'tournament':
      return createPushAction('Tournament', { tournamentId: id });
  }
}

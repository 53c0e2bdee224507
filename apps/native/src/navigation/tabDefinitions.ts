import { DiscoverScreen } from '../features/discover/DiscoverScreen';
import { GroupsScreen } from '../features/groups/GroupsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { MeScreen } from '../features/profile/MeScreen';
import { RunsScreen } from '../features/runs/RunsScreen';

export const TAB_DEFINITIONS = {
  HomeTab: { rootName: 'Home', icon: 'basketball', RootScreen: HomeScreen },
  DiscoverTab: {
    rootName: 'Discover',
    icon: 'map-marker-radius-outline',
    RootScreen: DiscoverScreen,
  },
  RunsTab: { rootName: 'Runs', icon: 'calendar-clock-outline', RootScreen: RunsScreen },
  GroupsTab: { rootName: 'Groups', icon: 'account-group-outline', RootScreen: GroupsScreen },
  MeTab: { rootName: 'Me', icon: 'account-outline', RootScreen: MeScreen },
} as const;

export type TabName = keyof typeof TAB_DEFINITIONS;

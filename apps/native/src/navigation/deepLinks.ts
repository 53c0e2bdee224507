import { parseLink, type LinkTarget } from '@jabstep/shared';
import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createLinkAction } from '../lib/routes';
import { useServices } from '../lib/services';

/** A link waits here until the user has signed in and has a player. */
const usePendingLink = create<LinkTarget | null>(() => null);

export function useIncomingLinks(): void {
  const { linkUrl } = useServices().settings;
  useEffect(() => {
    function storeLink(url: string | null) {
      const target = url && parseLink(linkUrl, url);
      if (target) usePendingLink.setState(target, true);
    }
    void Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, [linkUrl]);
}

/** Pushes the pending link onto the caller's stack once `isEnabled` is true. */
export function useOpenPendingLink(isEnabled: boolean): void {
  const navigation = useNavigation();
  const target = usePendingLink();
  useEffect(() => {
    if (!isEnabled || !target) return;
    // Deferred, because a navigator discards actions dispatched while it is still mounting.
    const timer = setTimeout(() => {
      usePendingLink.setState(null, true);
      navigation.dispatch(createLinkAction(target));
    });
    return () => clearTimeout(timer);
  }, [isEnabled, navigation, target]);
}

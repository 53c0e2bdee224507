import { createWebLink, type LinkTarget } from '@jabstep/shared';
import { useTask } from './data/actions';
import { useServices } from './services';

export function useShareLink(): (message: string, target: LinkTarget) => void {
  const { device, settings } = useServices();
  const { mutate: shareText } = useTask(device.shareSheet.shareText);
  return (message, target) => shareText(`${message} ${createWebLink(settings.linkUrl, target)}`);
}

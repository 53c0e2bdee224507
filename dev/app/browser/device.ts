import { colors, fontFamilies } from '@jabstep/design-tokens';
import { captureRef } from 'react-native-view-shot';
import type { DeviceServices } from '../../../apps/native/src/lib/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMap } from './BrowserMap';

const TOAST_DURATION_MS = 2500;
const TOAST_STYLE = `position:fixed;left:50%;bottom:150px;translate:-50%;padding:12px 16px;border-radius:20px;pointer-events:none;z-index:99999;background:${colors.ink};color:${colors.page};font:14px ${fontFamilies.body}`;

function showToast(message: string): void {
  const toast = Object.assign(document.createElement('div'), {
    role: 'status',
    textContent: message,
    style: TOAST_STYLE,
  });
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** The Auth emulator accepts plain JSON claims in place of a signed Google token. */
function promptForGoogleClaims(): string | null {
  const email = window.prompt('Google account', 'google@example.test');
  return email ? JSON.stringify({ sub: email, email, email_verified: true }) : null;
}

export const browserDevice: DeviceServices = {
  MapView: BrowserMap,
  DateTimePicker: BrowserDateTimePicker,
  showToast,
  openSettings: () => Promise.resolve(showToast("Change this in the browser's site settings.")),
  requestGoogleIdToken: () => Promise.resolve(promptForGoogleClaims()),
  deviceLock: {
    isEnrolled: () => Promise.resolve(true),
    authenticate: () => Promise.resolve(window.confirm('Pass face unlock?')),
  },
  shareSheet: {
    shareText: (message) => Promise.resolve(void window.prompt('Share', message)),
    shareDataExport: (json) =>
      Promise.resolve(downloadFile('jabstep-export.json', URL.createObjectURL(new Blob([json])))),
    // A download belongs to the user, so there is no copy to delete.
    deleteDataExport: () => undefined,
    shareViewAsImage: async (view) =>
      downloadFile('jabstep.png', await captureRef(view, { format: 'png', result: 'data-uri' })),
  },
};

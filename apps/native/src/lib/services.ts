import type { Coordinates } from '@jabstep/shared';
import { createContext, type ComponentType, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { Backend } from './backend/types';
import type { CrashReporter } from './crashReporter';
import type { Notifier } from './notifier';
import { useRequiredContext } from './requiredContext';

export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  /** Must change whenever `content` does. */
  id: string;
  location: Coordinates;
  label: string;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapProps {
  /** The map moves here whenever this object's identity changes. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  circle?: { center: Coordinates; radiusKm: number };
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (location: Coordinates) => void;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export interface DeviceLock {
  /** Whether the device has a biometric or a passcode. */
  isEnrolled: () => Promise<boolean>;
  authenticate: () => Promise<boolean>;
}

export interface ShareSheet {
  shareText: (message: string) => Promise<void>;
  shareDataExport: (json: string) => Promise<void>;
  deleteDataExport: () => void;
  shareViewAsImage: (view: View) => Promise<void>;
}

export interface DeviceServices {
  MapView: ComponentType<MapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceLock: DeviceLock;
  shareSheet: ShareSheet;
  showToast: (message: string) => void;
  openSettings: () => Promise<void>;
  /** Resolves to `null` if the user cancels. */
  requestGoogleIdToken: () => Promise<string | null>;
}

export interface AppSettings {
  linkUrl: string;
  supportEmail: string;
}

/** Everything that an entry point hands to `<App>`. */
export interface AppServices {
  backend: Backend;
  notifier: Notifier;
  crashReporter: CrashReporter;
  device: DeviceServices;
  settings: AppSettings;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

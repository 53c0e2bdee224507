import './globals.css';
import { colors } from '@jabstep/design-tokens';
import type { Metadata, Viewport } from 'next';
import type { ReactNode } from 'react';
import { ConsoleFrame } from '../features/navigation/ConsoleFrame';
import { RequireModerator } from '../features/session/RequireModerator';
import { LOGO_URL } from '../ui/Wordmark';
import { bebasNeue, montserrat, oxanium } from './fonts';

export const metadata: Metadata = {
  title: { default: 'Jabstep moderation', template: '%s · Jabstep moderation' },
  icons: { icon: LOGO_URL },
  robots: { index: false, follow: false },
};

export const viewport: Viewport = { colorScheme: 'dark', themeColor: colors.page };

export default function RootLayout({ children }: { children: ReactNode }) {
  return (
    <html lang="en" className={`${bebasNeue.variable} ${montserrat.variable} ${oxanium.variable}`}>
      <body className="bg-page font-sans text-[0.9375rem] font-medium text-ink antialiased">
        <RequireModerator>
          <ConsoleFrame>{children}</ConsoleFrame>
        </RequireModerator>
      </body>
    </html>
  );
}

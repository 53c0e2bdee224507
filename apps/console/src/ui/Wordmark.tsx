import { logoSvg } from '@jabstep/design-tokens';
import Image from 'next/image';

export const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(logoSvg)}`;

export function Wordmark() {
  return (
    <div className="flex items-center gap-3">
      <Image src={LOGO_URL} alt="" width={44} height={44} />
      <div>
        <div className="font-display text-2xl/none tracking-[0.22em]">Jabstep</div>
        <div className="label text-dim">Moderation</div>
      </div>
    </div>
  );
}

import type { CSSProperties, ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { Panel } from './Panel';
import './stage.css';
import { SystemLayer } from './SystemLayer';
import { usePreview } from './usePreview';

export function Stage({ children }: { children: ReactNode }) {
  const { phone, palette } = usePreview();
  const isForeground = useObservable(phone.isForeground);
  const colors = { '--desk': palette.bar, '--screen': palette.page, '--bezel': palette.scrim, '--rim': palette.faint };
  return (
    <div className="simulator-stage" style={colors as CSSProperties}>
      <div className="phone-screen" inert={!isForeground}>
        {children}
      </div>
      <SystemLayer />
      <Panel />
    </div>
  );
}

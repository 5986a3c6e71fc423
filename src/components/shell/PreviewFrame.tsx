import type { ReactNode } from 'react';

/** A real phone needs no simulated one around it. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  return children;
}

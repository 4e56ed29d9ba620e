import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';

const ProjectingContext = createContext<[boolean, (projecting: boolean) => void]>([
  false,
  () => {},
]);

/** Tells what is drawn over every screen, such as a notice, when the screen is on the porch. */
export function Projecting({ children }: { children: ReactNode }) {
  return <ProjectingContext value={useState(false)}>{children}</ProjectingContext>;
}

export function useProjecting(): boolean {
  const [projecting] = use(ProjectingContext);
  return projecting;
}

export function useMarkProjecting(active: boolean): void {
  const [, setProjecting] = use(ProjectingContext);
  useLayoutEffect(() => {
    if (!active) return;
    setProjecting(true);
    return () => setProjecting(false);
  }, [active, setProjecting]);
}

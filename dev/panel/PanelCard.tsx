import type { ReactNode } from "react";

interface PanelCardProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function PanelCard({ title, children }: PanelCardProps) {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

import type { ReactNode } from 'react';

export function LampMark({ className }: { className: string }): ReactNode {
  return (
    <svg aria-hidden viewBox="0 0 88 128" className={`shrink-0 fill-lamp ${className}`}>
      <circle cx={44} cy={44} r={44} opacity={0.14} />
      <circle cx={44} cy={44} r={31} opacity={0.24} />
      <circle cx={44} cy={44} r={19} />
      <path
        d="M33 71h22M44 71v50M28 121h32"
        className="stroke-text"
        strokeWidth={6.5}
        strokeLinecap="round"
      />
    </svg>
  );
}

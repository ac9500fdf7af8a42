import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const BASE =
  'inline-flex cursor-pointer items-center justify-center gap-2 rounded-control text-center font-bold wrap-normal transition active:scale-[0.97] disabled:pointer-events-none disabled:opacity-60';

const VARIANTS = {
  primary: 'bg-lamp text-on-lamp hover:brightness-105',
  outline: 'border bg-surface hover:bg-raised',
  ghost: 'hover:bg-raised',
  danger: 'bg-danger text-on-danger hover:brightness-110',
};

const SIZES = { regular: 'min-h-13 px-5', small: 'min-h-11 px-4 text-sm' };

interface Look {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
}

function classesOf({ variant = 'primary', size = 'regular' }: Look): string {
  return `${BASE} ${VARIANTS[variant]} ${SIZES[size]}`;
}

export function Button({
  variant,
  size,
  icon: Icon,
  busy = false,
  disabled,
  children,
  ...props
}: Look & ComponentProps<'button'> & { busy?: boolean }): ReactNode {
  return (
    <button
      type="button"
      aria-busy={busy}
      disabled={busy || disabled}
      className={classesOf({ variant, size })}
      {...props}
    >
      {busy && <LoaderCircle size={18} className="animate-spin" />}
      {Icon && !busy && <Icon size={18} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant,
  size,
  icon: Icon,
  children,
  ...props
}: Look & ComponentProps<'a'>): ReactNode {
  return (
    <a className={classesOf({ variant, size })} {...props}>
      {Icon && <Icon size={18} />}
      {children}
    </a>
  );
}

@import 'tailwindcss';

/* The layout fills these variables from core's palettes. */
@theme inline {
  --color-*: initial;
  --color-background: var(--background);
  --color-surface: var(--surface);
  --color-raised: var(--raised);
  --color-border: var(--border);
  --color-text: var(--text);
  --color-muted: var(--muted);
  --color-lamp: var(--lamp);
  --color-on-lamp: var(--onLamp);
  --color-accent: var(--accent);
  --color-glow: var(--glow);
  --color-danger: var(--danger);
  --color-on-danger: var(--onDanger);
  --color-success: var(--success);

  --font-sans: var(--figtree), system-ui, sans-serif;
  --radius-control: 14px;
  --radius-card: 16px;
  --default-border-width: 1.5px;
}

@layer base {
  * {
    @apply border-border;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }
  body {
    @apply bg-background font-medium wrap-anywhere text-text antialiased;
  }
}

@utility heading {
  @apply leading-[1.1] font-black tracking-tight text-balance;
}

@utility caps {
  @apply text-xs font-bold tracking-wider text-muted uppercase;
}

@utility card {
  @apply rounded-card border bg-surface shadow-xs;
}

@utility text-link {
  @apply font-bold text-accent underline underline-offset-2;
}

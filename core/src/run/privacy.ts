export const VISIBILITIES = ['public', 'followers', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const PRIVACY_TRIM_M = { min: 100, default: 200, max: 500 } as const;

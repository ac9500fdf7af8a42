import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'export',
  trailingSlash: true,
  transpilePackages: ['@lamppost/core'],
  // `npm run types` checks the website along with everything else.
  typescript: { ignoreBuildErrors: true },
};

export default config;

import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'export',
  distDir: process.env.CONSOLE_OUTPUT_DIRECTORY,
  // Every route becomes a directory with an index.html, which any static host can serve.
  trailingSlash: true,
  images: { unoptimized: true },
  // `npm run typecheck` covers this package.
  typescript: { ignoreBuildErrors: true },
  devIndicators: false,
  // By default Next writes an AGENTS.md and checks its version online.
  agentRules: false,
  experimental: { agentUpgrade: false },
};

export default config;

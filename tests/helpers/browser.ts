import which from 'which';

const PORT = process.env.TEST_PORT ?? '8478';

export const PAGE_URL = `http://localhost:${PORT}`;

/** The README's command, bundling as for a release. */
export const SERVE_COMMAND = `npm run dev -- --port ${PORT} --no-dev --minify`;

export const chromiumPath = () => {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome', 'chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  const path = process.env.CHROMIUM_PATH ?? onPath;
  if (!path) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to its executable.');
  return path;
};

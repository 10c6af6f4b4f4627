import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { THEMES } from '../../app/src/constants/tokens';
import { ROOT } from '../../server/src/installation';
import { APP_PATHS, webAppDir, type AppName } from '../../server/src/web/apps';

const ICON_SIZES = [192, 512];

async function writeManifest(app: AppName, name: string): Promise<void> {
  for (const size of ICON_SIZES) {
    const icon = join(ROOT, `app/src/assets/icons/${app}/web-${size}.png`);
    await copyFile(icon, join(webAppDir(app), `icon-${size}.png`));
  }
  const manifest = {
    name,
    id: APP_PATHS[app],
    scope: APP_PATHS[app],
    start_url: APP_PATHS[app],
    display: 'standalone',
    background_color: THEMES.light.page,
    theme_color: THEMES.light.page,
    icons: ICON_SIZES.map((size) => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  };
  await writeFile(join(webAppDir(app), 'manifest.webmanifest'), JSON.stringify(manifest));
}

const headTags = (base: string) => `
    <link rel="manifest" href="${base}/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="${base}/icon-192.png" />
    <meta name="theme-color" content="${THEMES.light.page}" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="${THEMES.dark.page}" media="(prefers-color-scheme: dark)" />
    <script src="${base}/register-worker.js" data-scope="${base}" async></script>
`;

/** The worker keeps one whole release, lazy chunks included, and never touches the API. */
async function writeServiceWorker(app: AppName): Promise<void> {
  const base = APP_PATHS[app];
  const { warnings } = await generateSW({
    swDest: join(webAppDir(app), 'worker.js'),
    globDirectory: webAppDir(app),
    globPatterns: ['**/*'],
    globIgnores: [],
    dontCacheBustURLsMatching: /\b[0-9a-f]{32}\b/,
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: `${base}/index.html`,
    navigateFallbackAllowlist: [new RegExp(`^${base}([/?]|$)`)],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

/** Lets an exported web app be added to a home screen and open with no connection. */
export async function makeInstallable(app: AppName): Promise<void> {
  const page = join(webAppDir(app), 'index.html');
  const html = await readFile(page, 'utf8');
  await writeManifest(app, /<title>(.*)<\/title>/.exec(html)?.[1] ?? app);
  await writeFile(page, html.replace('</head>', `${headTags(APP_PATHS[app])}</head>`));
  await writeServiceWorker(app);
}

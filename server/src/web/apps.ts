import { join } from 'node:path';
import { ROOT } from '../installation';

export const APP_NAMES = ['parent', 'child'] as const;
export type AppName = (typeof APP_NAMES)[number];

export const APP_PATHS: Record<AppName, string> = { parent: '/app', child: '/child' };

export const webAppDir = (app: AppName) => join(ROOT, 'app/dist', app);

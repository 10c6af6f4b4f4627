import { CreateAccountScreen } from '@/screens/auth/CreateAccountScreen';
import { CreateFamilyScreen } from '@/screens/auth/CreateFamilyScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ServerAddressScreen } from '@/screens/auth/ServerAddressScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { canChooseServer } from '@/stores/session';
import type { RouteEntry } from '../types';

export type AuthParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email?: string } | undefined;
  ServerAddress: undefined;
  CreateFamily: undefined;
};

const serverRoute = {
  name: 'ServerAddress',
  path: 'server',
  title: 'Server address',
  component: ServerAddressScreen,
  stages: ['signedOut'],
} satisfies RouteEntry<AuthParams>;

export const authRoutes: RouteEntry[] = [
  {
    name: 'Welcome',
    path: 'welcome',
    title: 'Sign in',
    component: WelcomeScreen,
    stages: ['signedOut'],
  },
  {
    name: 'CreateAccount',
    path: 'create-account',
    title: 'Create account',
    component: CreateAccountScreen,
    stages: ['signedOut'],
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    title: 'Forgot password',
    component: ForgotPasswordScreen,
    stages: ['signedOut'],
  },
  {
    name: 'CreateFamily',
    path: 'create-family',
    title: 'Create family',
    component: CreateFamilyScreen,
    stages: ['noFamily'],
  },
  ...(canChooseServer ? [serverRoute] : []),
] satisfies RouteEntry<AuthParams>[];

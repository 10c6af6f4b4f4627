import { AccountScreen } from '@/screens/account/AccountScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import type { ParentStage, RouteEntry } from '../types';

export type AccountParams = {
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

const stages: ParentStage[] = ['noFamily', 'family'];

export const accountRoutes: RouteEntry<AccountParams>[] = [
  { name: 'Account', path: 'account', title: 'Account', component: AccountScreen, stages },
  {
    name: 'ChangePassword',
    path: 'account/password',
    title: 'Change password',
    component: ChangePasswordScreen,
    stages,
  },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    title: 'Delete account',
    component: DeleteAccountScreen,
    stages,
  },
];

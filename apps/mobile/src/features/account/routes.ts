import type { Input } from '@huoyuan/contract/calls';

export interface AccountRoutes {
  Settings: undefined;
  EditAccount: { field: keyof Input<'updateAccount'> };
  SetPassword: undefined;
}

import { type UserScope, useUserScope } from './user-scope';

/** A MobX store that lives for one signed-in user: any class that is made from her scope. */
type StoreClass<Store> = new (scope: UserScope) => Store;

const storesByScope = new WeakMap<UserScope, Map<StoreClass<unknown>, unknown>>();

/** The user's one instance of a store, made on first use. */
export function storeOf<Store>(scope: UserScope, Class: StoreClass<Store>): Store {
  const stores = storesByScope.get(scope) ?? new Map<StoreClass<unknown>, unknown>();
  storesByScope.set(scope, stores);
  if (!stores.has(Class)) stores.set(Class, new Class(scope));
  return stores.get(Class) as Store;
}

export function useStore<Store>(Class: StoreClass<Store>): Store {
  return storeOf(useUserScope(), Class);
}

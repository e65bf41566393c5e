import { action, compareStructural, makeObservable, observableRef } from 'mobx';
import type { Routes } from './routes';

export type RouteName = keyof Routes;

/** A route's name, followed by its parameters if it has any. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[RouteName];

/** A mounted screen. */
export interface Entry {
  key: number;
  name: RouteName;
  params: object | undefined;
}

/** Which screens are open: the tabs visited so far, and a stack over them. */
export class Navigator {
  tabs: readonly Entry[] = [];
  activeTab: RouteName;
  stack: readonly Entry[] = [];

  private readonly tabNames: readonly [RouteName, ...RouteName[]];
  private readonly askToDiscard: () => Promise<boolean>;
  private readonly guards = new Set<{ key: number }>();
  private nextKey = 0;

  constructor(
    tabNames: readonly [RouteName, ...RouteName[]],
    askToDiscard: () => Promise<boolean>,
  ) {
    this.tabNames = tabNames;
    this.askToDiscard = askToDiscard;
    this.activeTab = tabNames[0];
    this.showTab(this.activeTab, undefined);
    makeObservable<this, 'showTab'>(this, {
      tabs: observableRef,
      activeTab: observableRef,
      stack: observableRef,
      navigate: action,
      goBack: action,
      close: action,
      showTab: action,
    });
  }

  navigate(...[name, params]: Destination): void {
    if (this.tabNames.includes(name)) {
      this.leave(this.stack, () => this.showTab(name, params));
      return;
    }
    const top = this.stack.at(-1);
    const doubleTap = top?.name === name && compareStructural(top.params, params);
    if (!doubleTap) this.stack = [...this.stack, { key: this.nextKey++, name, params }];
  }

  /** Closes the top screen, or else returns to the first tab. False when there is no way back. */
  goBack(): boolean {
    const top = this.stack.at(-1);
    if (top) this.leave([top], () => this.close(top.key));
    else if (this.activeTab !== this.tabNames[0]) this.activeTab = this.tabNames[0];
    else return false;
    return true;
  }

  close(key: number): void {
    this.stack = this.stack.filter((entry) => entry.key !== key);
  }

  /** Makes leaving a screen ask first, until the returned function is called. */
  guard(key: number): () => void {
    const guard = { key };
    this.guards.add(guard);
    return () => this.guards.delete(guard);
  }

  private leave(entries: readonly Entry[], move: () => void): void {
    const guarded = [...this.guards].some(({ key }) => entries.some((entry) => entry.key === key));
    if (guarded) void this.askToDiscard().then((discard) => discard && move());
    else move();
  }

  /** A tab keeps its state, unless it is opened on parameters. */
  private showTab(name: RouteName, params: object | undefined): void {
    if (params || !this.tabs.some((tab) => tab.name === name)) {
      const others = this.tabs.filter((tab) => tab.name !== name);
      this.tabs = [...others, { key: this.nextKey++, name, params }];
    }
    this.activeTab = name;
    this.stack = [];
  }
}

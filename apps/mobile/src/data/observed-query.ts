import {
  QueryObserver,
  type QueryObserverOptions,
  type QueryObserverResult,
} from '@tanstack/react-query';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { AnyProblem } from './problem-text';
import type { UserScope } from './user-scope';

/**
 * A query that a MobX store follows until sign-out. As a query, it can be kept for offline starts,
 * and is outdated by every other feature's commands.
 */
export class ObservedQuery<Value> {
  result: QueryObserverResult<Value>;
  private readonly observer: QueryObserver<Value>;

  constructor(scope: UserScope, options: QueryObserverOptions<Value>) {
    this.observer = new QueryObserver<Value>(scope.queries, { ...options, gcTime: Infinity });
    this.result = this.observer.getCurrentResult();
    makeObservable<this, 'setResult'>(this, {
      result: observableRef,
      data: computed,
      problem: computed,
      setResult: action,
    });
    scope.onClose(this.observer.subscribe((result) => this.setResult(result)));
  }

  get data(): Value | undefined {
    return this.result.data;
  }

  /** Why the latest load failed. */
  get problem(): AnyProblem | undefined {
    return this.result.error?.problem;
  }

  isOlderThan(milliseconds: number): boolean {
    return this.observer.getCurrentQuery().isStaleByTime(milliseconds);
  }

  /** Joins a load that is already under way. */
  refresh(): Promise<unknown> {
    return this.observer.refetch({ cancelRefetch: false });
  }

  private setResult(result: QueryObserverResult<Value>): void {
    this.result = result;
  }
}

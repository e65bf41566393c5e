import type { Input, Result } from '@huoyuan/contract/calls';
import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import { MINUTE } from '@huoyuan/domain/time';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { ObservedQuery } from '../../data/observed-query';
import type { AnyProblem } from '../../data/problem-text';
import { type QueryKey, refreshQueries, valueOf } from '../../data/queries';
import type { UserScope } from '../../data/user-scope';

const queryKey: QueryKey = ['getSelection', 'resource', {}];

/** A full selection is megabytes, and she comes back to it after every post. */
const ITEMS_PER_FRESH_MINUTE = 500;

interface Selection {
  items: SelectionItem[];
}

/** Her selection. The server's answer to a change is merged in, so a long one is not fetched again. */
export class SelectionStore {
  private adding: readonly ReadonlySet<string>[] = [];
  private readonly scope: UserScope;
  private readonly query: ObservedQuery<Selection>;

  constructor(scope: UserScope) {
    this.scope = scope;
    this.query = new ObservedQuery<Selection>(scope, {
      queryKey,
      queryFn: async () => valueOf(await scope.api('getSelection', {})),
      meta: { offline: true, steady: true },
      // She comes back from WeChat after every post, and only My Selection needs it fresh then.
      refetchOnWindowFocus: false,
    });
    makeObservable<this, 'adding' | 'byProduct' | 'setAdding'>(this, {
      adding: observableRef,
      items: computed,
      byProduct: computed({ keepAlive: true }),
      setAdding: action,
    });
  }

  /** Latest added first. `undefined` until it has been loaded once on this phone. */
  get items(): SelectionItem[] | undefined {
    return this.query.data?.items;
  }

  get problem(): AnyProblem | undefined {
    return this.query.problem;
  }

  itemOf(productId: string): SelectionItem | undefined {
    return this.byProduct.get(productId);
  }

  /** True from her tap on Add, and false again if that fails. */
  has(productId: string): boolean {
    return this.byProduct.has(productId) || this.adding.some((ids) => ids.has(productId));
  }

  refresh = (): Promise<unknown> => this.query.refresh();

  /** Loads it again, unless it is long and was loaded lately. */
  freshen(): void {
    const minutes = Math.floor((this.items?.length ?? 0) / ITEMS_PER_FRESH_MINUTE);
    if (this.query.isOlderThan(minutes * MINUTE)) void this.refresh();
  }

  noteForward(productId: string, lastForward: SelectionItem['lastForward']): void {
    this.settle((held) =>
      held.map((item) => (item.product.id === productId ? { ...item, lastForward } : item)),
    );
  }

  add = async (items: Input<'addToSelection'>['items']): Promise<Result<'addToSelection'>> => {
    const productIds = new Set(items.map(({ productId }) => productId));
    this.setAdding([...this.adding, productIds]);
    const result = await this.scope.api('addToSelection', { items });
    this.settle(result.ok && ((held) => merged(held, result.value.items)));
    this.setAdding(this.adding.filter((others) => others !== productIds));
    return result;
  };

  update = async (change: Input<'updateSelection'>): Promise<Result<'updateSelection'>> => {
    const result = await this.scope.api('updateSelection', change, { subject: 'terms' });
    this.settle(result.ok && ((held) => merged(held, result.value.items)));
    return result;
  };

  remove = async (productIds: string[]): Promise<Result<'removeFromSelection'>> => {
    const result = await this.scope.api('removeFromSelection', { productIds });
    const removed = new Set(productIds);
    this.settle(result.ok && ((held) => held.filter(({ product }) => !removed.has(product.id))));
    return result;
  };

  private get byProduct(): Map<string, SelectionItem> {
    return byProduct(this.items ?? []);
  }

  /** Applies a change that the server has made. After a failure, only a load tells what it holds. */
  private settle(change: false | ((held: SelectionItem[]) => SelectionItem[])): void {
    const { queries } = this.scope;
    const { items } = this;
    // The other items' prices are as old as before.
    const age = { updatedAt: this.query.result.dataUpdatedAt };
    if (change && items) queries.setQueryData(queryKey, { items: change(items) }, age);
    // A load that is under way may have read the selection before this change.
    if (!change || !items || this.query.result.isFetching)
      refreshQueries(queries, ['getSelection']);
  }

  private setAdding(adding: readonly ReadonlySet<string>[]): void {
    this.adding = adding;
  }
}

function byProduct(items: SelectionItem[]): Map<string, SelectionItem> {
  return new Map(items.map((item) => [item.product.id, item]));
}

/** New items go first, and the others keep their places. */
function merged(held: SelectionItem[], changed: SelectionItem[]): SelectionItem[] {
  const [before, after] = [byProduct(held), byProduct(changed)];
  return [
    ...changed.filter(({ product }) => !before.has(product.id)),
    ...held.map((item) => after.get(item.product.id) ?? item),
  ];
}

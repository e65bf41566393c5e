import type { Input, Result } from '@huoyuan/contract/calls';
import type { Cart } from '@huoyuan/contract/endpoints/cart';
import type { CartLine } from '@huoyuan/domain/cart';
import { action, computed, computedStruct, makeObservable, observableRef, runInAction } from 'mobx';
import { ObservedQuery } from '../../data/observed-query';
import type { AnyProblem } from '../../data/problem-text';
import { type QueryKey, refreshQueries, valueOf } from '../../data/queries';
import type { UserScope } from '../../data/user-scope';
import { type CartRow, type CartView, viewOf } from './cart-view';

const queryKey: QueryKey = ['getCart', 'resource', {}];

/** Taps this close together are one run. */
const TAP_GAP_MS = 250;

export type CartResult = Result<'addCartLines'>;

/** A new quantity for some lines, which the server has yet to accept. Zero removes them. */
interface Edit {
  lineIds: ReadonlySet<string>;
  qty: number;
}

/**
 * Her cart. What the server last said is changed only by the server's answers; quantities and
 * removals that are under way are laid over it, so that they show at once and vanish if they fail.
 */
export class CartStore {
  private edits: readonly Edit[] = [];
  private lastChange: Promise<unknown> = Promise.resolve();
  private readonly scope: UserScope;
  private readonly query: ObservedQuery<Cart>;

  constructor(scope: UserScope) {
    this.scope = scope;
    this.query = new ObservedQuery<Cart>(scope, {
      queryKey,
      queryFn: async () => valueOf(await scope.api('getCart', {})),
      meta: { offline: true },
    });
    makeObservable<this, 'edits' | 'setEdits'>(this, {
      edits: observableRef,
      lines: computed,
      count: computed,
      view: computed,
      outline: computed({ equals: haveSameIds }),
      rowsById: computed,
      isLoaded: computed,
      toFix: computedStruct,
      isSaving: computed,
      setEdits: action,
    });
  }

  get lines(): CartLine[] {
    return this.edits.reduce(applyEdit, this.saved?.lines ?? []);
  }

  get count(): number {
    return this.lines.length;
  }

  /** `undefined` until the cart has been loaded once on this phone. */
  get view(): CartView | undefined {
    return this.saved && viewOf({ ...this.saved, lines: this.lines });
  }

  /** Which rows there are. It stays the same through a change of quantity, so the list does too. */
  get outline(): Pick<CartRow, 'id' | 'kind'>[] {
    return this.view?.rows ?? [];
  }

  get rowsById(): ReadonlyMap<string, CartRow> {
    return new Map(this.view?.rows.map((row) => [row.id, row]));
  }

  get isLoaded(): boolean {
    return this.saved !== undefined;
  }

  /** Apart from `view`, so that the screen's frame is not drawn again at every tap. */
  get toFix(): CartView['toFix'] {
    return this.view?.toFix ?? [];
  }

  get problem(): AnyProblem | undefined {
    return this.query.problem;
  }

  get isSaving(): boolean {
    return this.edits.length > 0;
  }

  refresh = (): Promise<unknown> => this.query.refresh();

  add = (lines: Input<'addCartLines'>['lines']): Promise<CartResult> =>
    this.rearrange(() => this.scope.api('addCartLines', { lines }, { changes: [] }));

  restore = (lines: CartLine[]): Promise<CartResult> =>
    this.rearrange(() => this.scope.api('restoreCartLines', { lines }, { changes: [] }));

  changeLine = (change: Input<'changeCartLine'>): Promise<CartResult> =>
    this.rearrange(() => this.sendChange(change));

  changeVariant = (change: Input<'changeCartVariant'>): Promise<CartResult> =>
    this.rearrange(() =>
      this.scope.api('changeCartVariant', change, { changes: [], subject: change.lineIds[0] }),
    );

  /** Of a run of taps, only the last is sent, as each answer has the whole cart stored again. */
  setQuantity = ({ lineId, qty }: { lineId: string; qty: number }): Promise<CartResult> => {
    const lull = new Promise<void>((resolve) => setTimeout(resolve, TAP_GAP_MS));
    return this.edit({ lineIds: new Set([lineId]), qty }, async () => {
      await lull;
      const isOutdated = this.edits.filter(({ lineIds }) => lineIds.has(lineId)).length > 1;
      return isOutdated ? undefined : this.sendChange({ lineId, qty });
    });
  };

  remove = (lineIds: string[]): Promise<CartResult> =>
    this.edit({ lineIds: new Set(lineIds), qty: 0 }, () =>
      this.scope.api('removeCartLines', { lineIds }, { changes: [] }),
    );

  private get saved(): Cart | undefined {
    return this.query.data;
  }

  private sendChange(change: Input<'changeCartLine'>): Promise<CartResult> {
    return this.scope.api('changeCartLine', change, { changes: [], subject: change.lineId });
  }

  /**
   * For a change whose outcome is known beforehand, so that a long cart is not fetched again.
   * `send` gives nothing where it leaves the matter to a later edit.
   */
  private edit(edit: Edit, send: () => Promise<CartResult | undefined>): Promise<CartResult> {
    const { queries } = this.scope;
    this.setEdits([...this.edits, edit]);
    return this.inTurn(async () => {
      const result = await send();
      runInAction(() => {
        if (result?.ok && this.saved) {
          queries.setQueryData(queryKey, {
            ...this.saved,
            lines: applyEdit(this.saved.lines, edit),
          });
        }
        this.setEdits(this.edits.filter((other) => other !== edit));
      });
      if (!result) return { ok: true, value: {} };
      // A load that is under way may have read the cart before this change.
      if (!result.ok || this.query.result.isFetching) refreshQueries(queries, ['getCart']);
      return result;
    });
  }

  /** For a change in which the server may make or merge lines. It ends once they are loaded. */
  private rearrange(send: () => Promise<CartResult>): Promise<CartResult> {
    const { queries } = this.scope;
    return this.inTurn(async () => {
      const result = await send();
      await queries.cancelQueries({ queryKey });
      const loading = this.refresh();
      if (result.ok) await loading;
      return result;
    });
  }

  /** Changes reach the server in the order in which she made them. */
  private inTurn(change: () => Promise<CartResult>): Promise<CartResult> {
    const result = this.lastChange.then(change);
    this.lastChange = result;
    return result;
  }

  private setEdits(edits: readonly Edit[]): void {
    this.edits = edits;
  }
}

function applyEdit(lines: CartLine[], { lineIds, qty }: Edit): CartLine[] {
  if (qty === 0) return lines.filter((line) => !lineIds.has(line.id));
  return lines.map((line) => (lineIds.has(line.id) ? { ...line, qty } : line));
}

function haveSameIds(some: { id: string }[], others: { id: string }[]): boolean {
  return some.length === others.length && some.every(({ id }, index) => id === others[index]?.id);
}

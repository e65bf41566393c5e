import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import type { UserScope } from '../../data/user-scope';
import type { UserStorage } from '../../data/user-storage';
import { type Draft, draftShape } from './editor/draft';

const STORAGE_KEY = 'productDrafts';
const storedDrafts = z.array(z.tuple([z.string(), draftShape]));

/** Edits that are not saved yet, by product. They outlive the editor and a restart. */
export class DraftStore {
  drafts: ReadonlyMap<string, Draft>;
  private readonly storage: UserStorage;

  constructor({ storage }: UserScope) {
    this.storage = storage;
    this.drafts = new Map(storage.read(STORAGE_KEY, storedDrafts));
    makeObservable(this, { drafts: observableRef, set: action });
  }

  /** `undefined` forgets the product's draft. */
  set(productId: string, draft: Draft | undefined): void {
    const drafts = new Map(this.drafts);
    if (draft) drafts.set(productId, draft);
    else if (!drafts.delete(productId)) return;
    this.drafts = drafts;
    void this.storage.write(STORAGE_KEY, [...drafts]);
  }
}

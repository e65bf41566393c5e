export interface MediaTables {
  uploads: {
    /** Such as `products/{productId}/{n}.jpg`; also the file's place on the media volume. */
    key: string;
    userId: string;
    state: 'granted' | 'receiving' | 'stored';
    /** When the file is deleted. Null while something uses it. */
    clearAt: Date | null;
  };
}

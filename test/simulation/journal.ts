/** What a run did, and what it found wrong. */
export class Journal {
  readonly counts = new Map<string, number>();
  readonly faults: string[] = [];

  count(event: string) {
    this.counts.set(event, (this.counts.get(event) ?? 0) + 1);
  }

  fault(description: string) {
    this.faults.push(description);
  }
}

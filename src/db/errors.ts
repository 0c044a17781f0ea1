/** A later release wrote this store. Nothing in it has been touched. */
export class NewerStoreError extends Error {
  override name = 'NewerStoreError';

  constructor(format: number) {
    super(`The stored data is in format ${format}, which needs a newer version of Lulltap.`);
  }
}

/** What keeps several copies of the app, over one store, out of each other's way. */
export interface Tabs {
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** The key is null when everything was cleared. */
  onWriteElsewhere(prefix: string, listener: (key: string | null) => void): () => void;
}

/** A phone runs one copy. */
export const tabs: Tabs = {
  exclusively: (_name, work) => work(),
  onWriteElsewhere: () => () => undefined,
};

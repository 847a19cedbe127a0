export interface PickedDocument {
  /** A copy in the cache directory, which the caller may move or delete. */
  uri: string;
  name: string;
  mime: string;
}

export interface DocumentPicker {
  /** Returns no documents when the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedDocument[]>;
}

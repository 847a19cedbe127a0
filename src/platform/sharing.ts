export interface Sharing {
  /** Opens the share sheet. The recipient sees the last segment of `uri` as the file's name. */
  shareFile(uri: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

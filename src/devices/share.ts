/** The system's share sheet. It does not tell whether the runner shared or canceled. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

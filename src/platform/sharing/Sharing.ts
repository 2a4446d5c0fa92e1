export type SharedFile = { name: string; mimeType: string; content: Uint8Array };

/** Each function opens the system share sheet. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies of shared files, which hold health data. */
  deleteSharedFiles: () => void;
};

export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  /** The text, in pieces that are written one after another. */
  parts: string[];
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  text: () => Promise<string>;
}

export interface Files {
  /** Writes the file and offers it through the share sheet. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Null when the user cancels. */
  pick: () => Promise<PickedFile | null>;
  /** Removes every copy that sharing or picking left on the device. */
  clearLeftovers: () => Promise<void>;
}

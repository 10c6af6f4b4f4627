export interface FileLabel {
  /** With its extension. */
  name: string;
  mimeType: string;
}

export type TextFile = FileLabel & { text: string };

/** Writes a text that may be too long for one string. If it fails, no file is handed over. */
export type WriteParts = (append: (text: string) => void) => Promise<void> | void;

/** A name often holds a child's or a family's, and those may have characters that no file may. */
export const safeFileName = (name: string) => name.replace(/[\\/:*?"<>|%#\s]+/g, '-');

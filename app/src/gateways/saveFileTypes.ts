export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** A name often holds a child's or a family's, and those may have characters that no file may. */
export const safeFileName = (name: string) => name.replace(/[\\/:*?"<>|%#\s]+/g, '-');

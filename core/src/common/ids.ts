import { parse, v5 } from 'uuid';

/** Stored ids are derived from this, so it can never change. */
const NAMESPACE = parse('6f1d0c52-8a43-4f0e-9b57-2c3de1a7b904');

/** An id that every device and the server work out alike. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), NAMESPACE);

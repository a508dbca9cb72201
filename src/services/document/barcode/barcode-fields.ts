import type { ParsedDocument } from '../../../types';

/** What a payload states, before its dates are validated. */
export type BarcodeFields = Omit<ParsedDocument, 'source'>;

import { createBarcodePayload } from '../fixtures/documents';

// The outcomes hold on 10 January 2027.

export const ADULT_PAYLOAD = createBarcodePayload({
  birthDate: '1990-01-15',
  expiryDate: '2030-01-15',
});

export const UNDERAGE_PAYLOAD = createBarcodePayload({
  birthDate: '2006-01-11',
  expiryDate: '2029-01-11',
});

export const EXPIRED_PAYLOAD = createBarcodePayload({
  birthDate: '1990-01-15',
  expiryDate: '2026-11-02',
});

export const NO_EXPIRY_PAYLOAD = createBarcodePayload({
  birthDate: '1990-01-15',
  expiryDate: null,
});

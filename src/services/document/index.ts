export { parseBarcode } from './barcode';
export { createFrameAgreement } from './frame-agreement';
export type { AgreedScan, FrameAgreement } from './frame-agreement';
export { parseTextFrame } from './text-frame';

export { parseBarcode } from './parse-barcode';

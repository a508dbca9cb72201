export { parseFrontText } from './parse-front-text';

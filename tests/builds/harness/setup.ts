export { openScratch as default } from './scratch';

export { LogbookTab } from './LogbookTab';
export { LogSheetHost } from './sheet/LogSheetHost';

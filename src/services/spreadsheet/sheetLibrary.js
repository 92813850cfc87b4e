/** SheetJS is a megabyte of code, so it is evaluated on first use and not at start-up. */
export const loadSheetLibrary = () => require('@e965/xlsx');

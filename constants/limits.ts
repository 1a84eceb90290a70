export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export const searchWords = { busy: 'Searching', clear: 'Clear search' };

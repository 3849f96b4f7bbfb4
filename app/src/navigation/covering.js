// A phone's own stack keeps a covered screen as it was.
export const coveringOptions = {};
export const coveredLayout = undefined;

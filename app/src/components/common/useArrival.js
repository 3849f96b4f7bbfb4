/** A phone's navigator moves the screen reader's focus by itself, and has no page title. */
export const useArrival = () => undefined;

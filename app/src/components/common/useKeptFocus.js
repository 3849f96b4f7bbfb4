/** Only a browser has a focus to lose. */
export const useKeptFocus = () => undefined;

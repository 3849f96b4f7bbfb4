import { useTextScale } from './textScale';

/** True when text is so large that what usually shares a line needs a line each. */
export const useLargeText = () => useTextScale() >= 1.5;

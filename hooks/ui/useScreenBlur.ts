/** On a phone an open modal receives the back button itself. See useScreenBlur.web.ts. */
export const useScreenBlur: (onBlur: () => void) => void = () => {};

/** A phone's screen reader leaves a closed sheet by itself. */
export const useReturnFocus = (): void => undefined;

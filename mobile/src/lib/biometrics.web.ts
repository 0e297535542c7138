/** The lock is for phones only. */
export const hasBiometrics = async (): Promise<boolean> => false;

export const promptBiometrics = async (_promptMessage: string): Promise<boolean> => false;

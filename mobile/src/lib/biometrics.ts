import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

/** Whether a face or a fingerprint is set up on this device. */
export const hasBiometrics = (): Promise<boolean> => isEnrolledAsync();

/** Asks for the owner's face or fingerprint, or failing that the device's passcode. */
export const promptBiometrics = async (promptMessage: string): Promise<boolean> =>
  (await authenticateAsync({ promptMessage })).success;

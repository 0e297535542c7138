import type { Firm } from './contracts/firm';

/** The product's name, which stands for the firm's until an admin has set that. */
export const APP_NAME = 'Client Portal';

export const describeRegistration = ({ registrationNumber }: Firm): string | null =>
  registrationNumber && `Registration no. ${registrationNumber}`;

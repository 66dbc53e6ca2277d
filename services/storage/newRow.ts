import { nanoid } from 'nanoid/non-secure';

/** Ids never leave the phone as secrets, and Hermes has no `crypto`. */
export const newId = () => nanoid();

export const timestamp = () => new Date().toISOString();

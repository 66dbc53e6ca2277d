export const WALLET_CHANGES: string[] = [];

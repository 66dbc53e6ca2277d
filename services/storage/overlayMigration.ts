export const OVERLAY_CHANGES: string[] = [];

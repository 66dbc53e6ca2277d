export const BACKEND_PORT = 8787;
export const PREVIEW_PORT = 5173;

export const transportLimits = {
  jsonBodyBytes: 1024 * 1024,
  socketFrameBytes: 64 * 1024,
  pageRows: 50,
  topicsPerSocket: 50,
} as const;

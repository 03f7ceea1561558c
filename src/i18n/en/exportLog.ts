export const exportLog = {} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { field: 12, card: 16, round: 999 } as const;

/** The least that a gloved thumb can hit. */
export const TARGET = 48;

/** Keeps content readable on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

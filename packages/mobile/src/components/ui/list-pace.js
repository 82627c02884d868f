/** How far ahead a FlatList draws, and how many rows at a time. */
export const PACE = { windowSize: 5, maxToRenderPerBatch: 4 };

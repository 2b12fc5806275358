import { create } from 'zustand';

/** How many sheets are on screen. iOS silently refuses to present one while another is there. */
export const useSheets = create(() => ({ shownCount: 0 }));

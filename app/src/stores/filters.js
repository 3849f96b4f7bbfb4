import { create } from 'zustand';
import { onSignOut } from '../services/deviceStore';

const NO_FILTERS = {
  skill: null,
  timeControl: [],
  type: [],
  thisWeek: false,
  friendsGoing: false,
};

/**
 * What the Map tab is looking at. `lookingAt` is another city or the device's position, and null
 * means home. Nothing here is saved, because the position must never reach the disk.
 */
export const useFilters = create((set) => ({
  filters: NO_FILTERS,
  lookingAt: null,
  setFilters: (change) => set(({ filters }) => ({ filters: { ...filters, ...change } })),
  clearFilters: () => set({ filters: NO_FILTERS }),
  lookAt: (lookingAt) => set({ lookingAt }),
}));

export const hasFilters = ({ skill, timeControl, type, thisWeek, friendsGoing }) =>
  Boolean(skill || timeControl.length || type.length || thisWeek || friendsGoing);

onSignOut(() => useFilters.setState({ filters: NO_FILTERS, lookingAt: null }));

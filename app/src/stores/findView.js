import { create } from 'zustand';
import { deviceStore } from '../services/deviceStore';

const KEY = 'findView';
const FIRST_VIEW = 'map';

/** 'map' or 'list', as the player last left it. */
export const useFindView = create(() => FIRST_VIEW);

export async function restoreFindView() {
  useFindView.setState((await deviceStore.get(KEY)) ?? FIRST_VIEW);
}

export function chooseFindView(view) {
  useFindView.setState(view);
  deviceStore.set(KEY, view);
}

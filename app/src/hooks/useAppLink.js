import { webUrl } from '../services/http';
import { useConfig } from './useConfig';

/** Gives a function from one of the app's own paths to an address that others can open. */
export function useAppLink() {
  const publicUrl = useConfig().data?.publicUrl;
  return (path) => (publicUrl ? publicUrl + path : webUrl(path));
}

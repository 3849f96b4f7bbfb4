import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { eventWords } from '../constants/eventWords';
import { openDirections } from '../services/directions';
import { fetchCalendarText } from '../services/events';
import { offerFile } from '../services/offerFile';
import { toast } from '../stores/overlays';
import { useShareLink } from './useShareLink';

const words = eventWords.actions;

/** The ways in which an event leaves the app: as a link, a calendar entry or a route. */
export function useEventActions(event) {
  const shareLink = useShareLink();
  const calendar = useMutation({
    networkMode: 'always',
    mutationFn: async () =>
      offerFile(
        `chess-${event.startLocal.slice(0, 10)}.ics`,
        'text/calendar',
        await fetchCalendarText(event.id),
      ),
    onError: (error) => toast(error.code === 'offline' ? error.message : words.calendarFailed),
  });

  async function copyPosition() {
    const position = `${event.place.lat}, ${event.place.lng}`;
    const isCopied = await setStringAsync(position).catch(() => false);
    toast(isCopied ? words.positionCopied(position) : words.noMapsApp(position));
  }

  return {
    share: () => shareLink(words.shareText(event), `/e/${event.id}`),
    addToCalendar: () => calendar.mutate(),
    isAddingToCalendar: calendar.isPending,
    // A list's copy of an event has no directions.
    showDirections: () =>
      event.directions ? openDirections(event.directions).catch(copyPosition) : copyPosition(),
  };
}

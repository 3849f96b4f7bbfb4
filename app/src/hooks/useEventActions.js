import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { eventWords } from '../constants/eventWords';
import { openDirections } from '../services/directions';
import { fetchCalendarText } from '../services/events';
import { webUrl } from '../services/http';
import { offerFile } from '../services/offerFile';
import { shareEventLink } from '../services/shareEventLink';
import { toast } from '../stores/overlays';
import { useConfig } from './useConfig';

const words = eventWords.actions;

/** The ways in which an event leaves the app: as a link, a calendar entry or a route. */
export function useEventActions(event) {
  const publicUrl = useConfig().data?.publicUrl;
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

  async function share() {
    const path = `/e/${event.id}`;
    const url = publicUrl ? publicUrl.replace(/\/$/, '') + path : webUrl(path);
    try {
      if (await shareEventLink({ text: words.shareText(event), url })) toast(words.linkCopied);
    } catch {
      toast(words.shareFailed(url));
    }
  }

  async function copyPosition() {
    const position = `${event.place.lat}, ${event.place.lng}`;
    const isCopied = await setStringAsync(position).catch(() => false);
    toast(isCopied ? words.positionCopied(position) : words.noMapsApp(position));
  }

  return {
    share,
    addToCalendar: () => calendar.mutate(),
    isAddingToCalendar: calendar.isPending,
    showDirections: () => openDirections(event.directions).catch(copyPosition),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { savePushToken } from '../services/activity';
import { pushService } from '../services/push';
import { startBackgroundCheck } from '../services/push/backgroundCheck';
import { markSeen } from '../services/push/missedNotices';
import { presenter } from '../services/push/presenter';
import { destinationOf } from '../utils/notices';
import { ACTIVITY_KEY, useActivity } from './useActivity';
import { useFrame } from './useFrame';
import { useOnline } from './useOnline';

// An alert is a courtesy. When one fails, its notice is still in the Activity list.
const carryOn = () => {};

async function registerDevice() {
  const token = await pushService().register();
  if (token) await savePushToken(token);
}

/** Shows pushes and opens what is tapped. Mount it once, signed in and inside the navigation. */
export function usePush() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const newest = useActivity().data?.pages[0].notifications[0];

  useEffect(() => {
    startBackgroundCheck().catch(carryOn);
  }, []);

  useEffect(() => {
    if (isOnline) registerDevice().catch(carryOn);
  }, [isOnline]);

  useEffect(() => {
    if (newest) markSeen(newest);
  }, [newest]);

  useFrame('activity:changed', () => queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY }));

  useEffect(
    () =>
      pushService().onReceive((notice) => {
        presenter.show(notice).catch(carryOn);
        queryClient.invalidateQueries({ queryKey: ACTIVITY_KEY });
      }),
    [queryClient],
  );

  useEffect(
    () => presenter.onTap((tap) => navigation.navigate(...(destinationOf(tap) ?? ['Activity']))),
    [navigation],
  );
}

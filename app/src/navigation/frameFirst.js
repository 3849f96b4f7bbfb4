import { useDeferredValue } from 'react';
import Screen from '../components/common/Screen';

function FrameFirst({ back, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : <Screen back={back} />;
}

/**
 * Layouts that answer a tap with the screen's empty frame. The screen itself follows in a render
 * that yields, where drawing it within the tap would freeze the one being left.
 */
export const stackLayout = ({ children }) => <FrameFirst back>{children}</FrameFirst>;
export const tabLayout = ({ children }) => <FrameFirst>{children}</FrameFirst>;

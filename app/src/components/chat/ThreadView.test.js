import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ThreadScreen from '../../screens/chat/ThreadScreen';
import { followChat, threadKey } from '../../services/chat/cache';
import { setChatChannel } from '../../services/chat/channel';
import { createEchoChannel } from '../../services/chat/echoChannel';

const Stack = createNativeStackNavigator();

test('a thread sends through the stand-in, and keeps its draft while disconnected', async () => {
  // Pauses the queries, so that the stand-in is the only source of messages.
  onlineManager.setOnline(false);
  const channel = createEchoChannel('ann');
  setChatChannel(channel);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(threadKey('ben'), {
    with: { id: 'ben', displayName: 'Ben' },
    conversation: null,
    refusal: null,
  });
  followChat(queryClient);
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Thread" component={ThreadScreen} initialParams={{ userId: 'ben' }} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  const composer = () => screen.getByLabelText('Your message');

  fireEvent.changeText(composer(), 'x'.repeat(1001));
  expect(screen.getByText('1001/1000')).toBeTruthy();
  expect(screen.getByLabelText('Send')).toBeDisabled();

  fireEvent.changeText(composer(), 'e4');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByLabelText(/You: e4.*Sending/)).toBeTruthy();
  await screen.findByLabelText(/You: e4.*Sent/);

  fireEvent.changeText(composer(), 'Nf3');
  act(() => channel.drop());
  await screen.findByText(/Not connected/);
  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(composer()).toHaveDisplayValue('Nf3');
});

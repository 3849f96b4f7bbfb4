import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { inboxWords } from '../constants/chatWords';
import { shellWords } from '../constants/shellWords';
import { useIncomingRequestCount } from '../hooks/useFriends';
import { useChatUpdates, useUnreadMessageCount } from '../hooks/useInbox';
import { usePush } from '../hooks/usePush';
import InboxScreen from '../screens/chat/InboxScreen';
import FindScreen from '../screens/find/FindScreen';
import PlayersScreen from '../screens/players/PlayersScreen';
import MyProfileScreen from '../screens/profile/MyProfileScreen';
import { scalable, typography, useTheme } from '../theme';
import { tabLayout } from './frameFirst';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 60;

function tabOptions(name, icon, count = 0, describeCount) {
  const title = shellWords.tabs[name];
  return {
    title,
    tabBarBadge: count || undefined,
    tabBarAccessibilityLabel: count ? describeCount(title, count) : title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={26} color={color} />
    ),
  };
}

export default function HomeTabs() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const requests = useIncomingRequestCount();
  const unread = useUnreadMessageCount();
  // The tabs stay mounted under every other screen, so pushes are heard everywhere.
  usePush();
  useChatUpdates();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: scalable(typography.captionStrong, 1.2),
        tabBarBadgeStyle: { color: colors.onPrimary, boxShadow: `0 0 0 2px ${colors.card}` },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Map" component={FindScreen} options={tabOptions('Map', 'map')} />
      <Tab.Screen
        name="Players"
        component={PlayersScreen}
        layout={tabLayout}
        options={tabOptions('Players', 'people', requests, shellWords.tabWithRequests)}
      />
      <Tab.Screen
        name="Messages"
        component={InboxScreen}
        layout={tabLayout}
        options={tabOptions('Messages', 'chatbubbles', unread, inboxWords.tabWithUnread)}
      />
      <Tab.Screen
        name="Profile"
        component={MyProfileScreen}
        layout={tabLayout}
        options={tabOptions('Profile', 'person')}
      />
    </Tab.Navigator>
  );
}

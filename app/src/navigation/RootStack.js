import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { useTheme } from '../theme';
import { coveredLayout, coveringOptions } from './covering';
import { stackLayout } from './frameFirst';
import HomeTabs from './HomeTabs';
import { createLinking } from './linking';
import { routes } from './routes';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, ...coveringOptions };
// Each screen names the page after its own title.
const DOCUMENT_TITLE = { enabled: false };

function navigationTheme({ colors, dark }) {
  const base = dark ? DarkTheme : DefaultTheme;
  const { primary, page, card, text, border } = colors;
  return {
    ...base,
    colors: { primary, background: page, card, text, border, notification: primary },
  };
}

export default function RootStack() {
  const appTheme = useTheme();
  const theme = useMemo(() => navigationTheme(appTheme), [appTheme]);
  const [linking] = useState(createLinking);
  useLiveConnection();

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={HomeTabs} layout={coveredLayout} />
        {routes.map(({ path: _path, ...screen }) => (
          <Stack.Screen key={screen.name} layout={stackLayout} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { hideNeutralToast } from '../components/overlays/toastStore';
import { useColors, useThemeName } from '../design/theme';
import { useNavigationRequestStore } from '../state/navigationRequestStore';
import { ACCOUNT_SCREENS, PROFILE_SCREENS, SIGNED_OUT_SCREENS } from './stackScreens';

type AppNavigatorProps = { isSignedIn: boolean; profileId: string | null };

const Stack = createNativeStackNavigator();

// From iOS 26 the back swipe starts anywhere by default, which would cancel a drag along a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function selectScreens({ isSignedIn, profileId }: AppNavigatorProps): object {
  if (!isSignedIn) return SIGNED_OUT_SCREENS;
  return profileId === null ? ACCOUNT_SCREENS : { ...PROFILE_SCREENS, ...ACCOUNT_SCREENS };
}

export function AppNavigator(props: AppNavigatorProps): ReactElement {
  const colors = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const stackDepthRef = useRef(1);
  const request = useNavigationRequestStore((state) => state.request);

  useEffect(() => {
    if (!isReady || request?.profileId !== props.profileId) return;
    useNavigationRequestStore.setState({ request: null });
    navigation.dispatch(CommonActions.navigate(request.name, request.params));
  }, [isReady, navigation, props.profileId, request]);

  // Going back keeps the toast, since it holds the Undo of what the closed screen saved.
  function hideToastOnPush(state: NavigationState | undefined): void {
    const stackDepth = state?.routes.length ?? 1;
    if (stackDepth > stackDepthRef.current) hideNeutralToast();
    stackDepthRef.current = stackDepth;
  }

  const screens: [string, ComponentType][] = Object.entries(selectScreens(props));

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      onStateChange={hideToastOnPush}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

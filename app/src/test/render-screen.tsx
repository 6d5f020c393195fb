import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { AppFrame } from "@/components/layout/app-frame";
import { Providers } from "@/components/layout/providers";
import { startTestStore } from "./start-test-store";

const Stack = createNativeStackNavigator();

/** Renders inside everything that the app provides. `navigated` is called with each navigation action. */
export async function renderScreen(element, services = {}) {
  const started = await startTestStore(services);
  const navigated = jest.fn();
  const wrapper = ({ children }) => (
    <Providers store={started.store}>
      <NavigationContainer onUnhandledAction={navigated}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest">{() => <AppFrame>{children}</AppFrame>}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>
  );
  return { ...started, navigated, ...render(element, { wrapper }) };
}

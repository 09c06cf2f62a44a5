import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useCancelReminders } from '../screens/reminders/useCancelReminders';
import { CodeScreen } from '../screens/sign-in/CodeScreen';
import { EmailScreen } from '../screens/sign-in/EmailScreen';
import { NavigationRoot, renderInErrorBoundary } from './NavigationRoot';
import type { SignInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator(): ReactNode {
  useCancelReminders();
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderInErrorBoundary}>
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

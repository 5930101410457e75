import { LoginScreen } from '@/screens/loginScreen';
import { SecondFactorScreen } from '@/screens/secondFactorScreen';
import { SettingsScreen } from '@/screens/settingsScreen';
import { Stack, useStackOptions } from './stack';

export function SignInNavigator({ hasServerConfig }: { hasServerConfig: boolean }) {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            {hasServerConfig && (
                <>
                    <Stack.Screen name="Login" component={LoginScreen} />
                    {/* The stack would dismiss the keyboard that the code input opens during the transition. */}
                    <Stack.Screen
                        name="SecondFactor"
                        component={SecondFactorScreen}
                        options={{ keyboardHandlingEnabled: false }}
                    />
                </>
            )}
            <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
    );
}

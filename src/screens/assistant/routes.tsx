import { Stack } from '../../navigation/Stack';
import { AssistantScreen } from './AssistantScreen';
import { CitationsScreen } from './CitationsScreen';

export type AssistantRoutes = {
  Assistant: undefined;
  AssistantCitations: { messageId: string };
};

export const assistantScreens = (
  <Stack.Group>
    <Stack.Screen name="Assistant" component={AssistantScreen} />
    <Stack.Screen name="AssistantCitations" component={CitationsScreen} />
  </Stack.Group>
);

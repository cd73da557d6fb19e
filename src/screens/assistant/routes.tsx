import { Stack } from '../../navigation/Stack';

export type AssistantRoutes = {
  Assistant: undefined;
};

export const assistantScreens = <Stack.Group>{null}</Stack.Group>;

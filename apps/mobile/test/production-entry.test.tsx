import { globSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'node:util';
import { expect, jest, test } from '@jest/globals';
import { QueryClient } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppRegistry } from 'react-native';

const ROUTES = globSync('**/[!_+]*.tsx', { cwd: join(__dirname, '../src/app') }).map(
  (file) =>
    `/${file
      .replaceAll('\\', '/')
      .replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')
      .replace(/\[\w+\]/g, 'unknown-id')}`,
);

test('the production entry starts and mounts every route', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const listConsoleErrors = () =>
    consoleError.mock.calls.map((call) => format(...call)).filter((message) => !message.includes('act('));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const mountQueryClient = jest.spyOn(QueryClient.prototype, 'mount');
  jest.requireActual('../index');
  const App = registerComponent.mock.calls.find(([name]) => name === 'main')[1]();

  await render(<App />);
  await screen.findAllByRole('button', {}, { timeout: 240_000 });
  expect(listConsoleErrors()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Needs internet' })).toBeDisabled();

  expect(ROUTES).toEqual(expect.arrayContaining(['/', '/camera', '/history']));
  for (const route of ROUTES) {
    await act(async () => router.navigate(route));
    await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
    expect(listConsoleErrors()).toEqual([]);
    expect({
      route,
      hasFailed: screen.queryByText(/Something went wrong|Page not found/) !== null,
      showsTranslateTab: screen.queryByLabelText('Text to translate') !== null,
    }).toEqual({ route, hasFailed: false, showsTranslateTab: route === '/' });
  }

  // The garbage collection timers of cached queries would keep the process running.
  await screen.unmount();
  mountQueryClient.mock.contexts[0].clear();
});

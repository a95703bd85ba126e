import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { portal, signIn } from '@/testing/phone';
import { FAILURES, ROLES, ROUTES_WITH_CASES, routesIn, visitsOf } from '../../../../../e2e/route-cases';

let practice: { ids: Record<string, string>; emails: Record<string, string> };

beforeAll(async () => {
  practice = await portal.run('addOneOfEverything');
});

test('every route of the app has a case', () => {
  expect(ROUTES_WITH_CASES).toEqual(routesIn('./src/app'));
});

test.each(ROLES)(
  'every route renders for the %s, or leads home',
  async (role) => {
    const consoleError = jest.spyOn(console, 'error').mockClear();
    await signIn(practice.emails[role]);

    for (const { route, path, title } of visitsOf(role, practice.ids)) {
      act(() => router.replace(path));
      await waitFor(() =>
        expect({
          route,
          isTitled: screen.queryAllByText(title).some(({ props }) => props.role === 'heading'),
          isLoading: screen.queryAllByLabelText('Loading').length > 0,
          hasFailed: screen.queryAllByText(FAILURES).length > 0,
        }).toEqual({ route, isTitled: true, isLoading: false, hasFailed: false }),
      );
    }
    expect(consoleError.mock.calls).toEqual([]);
  },
  600_000,
);

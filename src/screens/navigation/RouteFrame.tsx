import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import { ScreenTicksProvider } from './ScreenTicksProvider';
import { ScreenVisibilityContext, useIsScreenVisible } from './useIsScreenVisible';

/** By convention the name of every route with the sheet presentation ends in "Sheet". */
function isSheetRoute(route: { name: string }): boolean {
  return route.name.endsWith('Sheet');
}

/** Wraps every route: it tells the screen whether it is visible, and contains an error that it throws. */
function RouteFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isParentVisible = useIsScreenVisible();
  const isUncovered = useNavigationState(({ routes, index }) => {
    const routeIndex = routes.findIndex((route) => route.key === key);
    return routeIndex <= index && routes.slice(routeIndex + 1, index + 1).every(isSheetRoute);
  });
  const isPushed = useNavigationState(({ type, routes }) => type === 'stack' && routes[0]?.key !== key);

  return (
    <ScreenVisibilityContext value={isParentVisible && isUncovered}>
      <ScreenTicksProvider>
        <ErrorBoundary onBack={isPushed ? navigation.goBack : undefined}>{children}</ErrorBoundary>
      </ScreenTicksProvider>
    </ScreenVisibilityContext>
  );
}

/** The `screenLayout` of every navigator. */
export function renderRouteFrame({ children }: { children: ReactNode }): ReactElement {
  return <RouteFrame>{children}</RouteFrame>;
}

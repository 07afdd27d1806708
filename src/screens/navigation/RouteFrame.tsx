import { useNavigation, useRoute, type NavigationState } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import { ScreenTicksProvider } from './ScreenTicksProvider';
import { ScreenVisibilityContext, useIsScreenVisible } from './useIsScreenVisible';

/**
 * The state that a navigator renders. `useNavigationState` can miss a tab that opens through the `screen`
 * parameter, and a tab that counts as hidden stops its countdown.
 */
const NavigatorStateContext = createContext<NavigationState | null>(null);

/** By convention the name of every route with the sheet presentation ends in "Sheet". */
function isSheetRoute(route: { name: string }): boolean {
  return route.name.endsWith('Sheet');
}

/** Wraps every route: it tells the screen whether it is visible, and contains an error that it throws. */
function RouteFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isParentVisible = useIsScreenVisible();
  const navigatorState = useContext(NavigatorStateContext);
  if (!navigatorState)
    throw new Error('RouteFrame requires a navigator whose layout is renderNavigatorFrame');

  const { type, routes, index } = navigatorState;
  const routeIndex = routes.findIndex((route) => route.key === key);
  const isClosing = routeIndex === -1;
  const isCovered = routeIndex > index || !routes.slice(routeIndex + 1, index + 1).every(isSheetRoute);
  const isPushed = type === 'stack' && routeIndex !== 0;

  return (
    <ScreenVisibilityContext value={isParentVisible && (isClosing || !isCovered)}>
      <ScreenTicksProvider>
        <ErrorBoundary onBack={isPushed ? navigation.goBack : undefined}>{children}</ErrorBoundary>
      </ScreenTicksProvider>
    </ScreenVisibilityContext>
  );
}

/** The `layout` of every navigator. */
export function renderNavigatorFrame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  return <NavigatorStateContext value={state}>{children}</NavigatorStateContext>;
}

/** The `screenLayout` of every navigator. */
export function renderRouteFrame({ children }: { children: ReactNode }): ReactElement {
  return <RouteFrame>{children}</RouteFrame>;
}

import { useEffect, useState, type ComponentType, type ReactElement } from "react";

type RouteModule = { default: ComponentType };

/** Like `React.lazy`, but without Suspense, which holds a fallback for 300 ms however soon the chunk arrives. */
export function createLazyRoute(loadModule: () => Promise<RouteModule>): ComponentType {
  return function LazyRoute(): ReactElement | null {
    const [routeModule, setRouteModule] = useState<RouteModule | null>(null);
    const [loadError, setLoadError] = useState<unknown>(null);
    useEffect(() => void Promise.resolve(loadModule()).then(setRouteModule, setLoadError), []);
    if (loadError) throw loadError;
    return routeModule && <routeModule.default />;
  };
}

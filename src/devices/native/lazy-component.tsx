import {lazy, Suspense, type ComponentType} from 'react';

/** Renders nothing until `loadComponent` has resolved. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Component = lazy(async () => ({default: await loadComponent()}));
  return function LazyComponent(props) {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

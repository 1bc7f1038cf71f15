// The router's own entry imports this, and without it edits to a layout don't refresh.
import 'expo-router/build/fast-refresh';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Named here, and not left to the router's entry, so that another project can be the entry point.
const routeFiles = require.context('../app', true, /\.tsx$/);

export function Routes(): ReactNode {
  return <ExpoRoot context={routeFiles} />;
}

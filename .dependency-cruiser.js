const tests = '\\.test\\.tsx?$|^(mobile/)?test/';

function never(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: tests }, to };
}

export default {
  forbidden: [
    never('core-stands-alone', '^core/', { path: '^(server|mobile)/' }),
    never('server-never-imports-app', '^(dev/)?server/', { path: '^(dev/)?mobile/' }),
    never('app-never-imports-server', '^(dev/)?mobile/', { path: '^(dev/)?server/' }),
    never('phones-have-no-node', '^(core|mobile|dev/mobile)/', { dependencyTypes: ['core'] }),
    never('shipped-source-never-imports-tooling', '^(core|server|mobile)/', {
      path: `^(dev|bench)/|${tests}`,
    }),
    never('store-never-imports-screens', '^mobile/store/', { path: '^mobile/(app|components)/' }),
    never('one-http-client', '^mobile/(?!store/)', { path: '^node_modules/axios/' }),
    never('no-circles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    never('every-import-resolves', '', { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/)?(mobile|server)/(dist|\\.expo|\\.cache)/|expo-env\\.d\\.ts$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};

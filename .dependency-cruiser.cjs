// A folder may import only from the layers below its own.
const serverLayers = [
  ['deletion', 'moderation'],
  ['standing'],
  ['feed', 'cards'],
  ['runs'],
  ['stations', 'friends', 'media'],
  ['accounts', 'notifications', 'maps'],
  ['visibility'],
  ['platform'],
  ['db'],
];

const tests = '(/__tests__/|^e2e/)';

const forbid = (name, from, to, except = tests) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: except },
  to: { path: to },
});

const serverRules = serverLayers.flatMap((layer, depth) =>
  layer.map((feature) => {
    const notBelow = serverLayers.slice(0, depth + 1).flat();
    const others = notBelow.filter((other) => other !== feature).join('|');
    return forbid(`${feature}-layer`, `^server/src/${feature}/`, `^server/src/(${others})/`);
  }),
);

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbid('core-is-pure', '^core/', '^(app|components|src|server|website)/'),
    forbid('server-uses-core-only', '^server/', '^(app|components|src|website)/'),
    forbid('website-uses-core-only', '^website/', '^(app|components|src|server)/'),
    forbid('app-uses-core-only', '^(app|components|src)/', '^(server|website)/'),
    forbid('components-below-routes', '^components/', '^app/'),
    forbid('src-below-components', '^src/', '^(app|components)/'),
    forbid('services-below-hooks', '^src/(services|db|devices)/', '^src/(?!services|db|devices)'),
    forbid('services-without-react', '^src/(services|db)/', 'node_modules/(react|expo)[^/]*/'),
    forbid(
      'only-entries-take-native-devices',
      '^(app|components|src)/',
      '^src/devices/native/',
      `(${tests}|^src/devices/native/)`,
    ),
    forbid('dev-stays-out', '^(?!dev/|bench/)', '^dev/'),
    ...serverRules,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server/dist|website/(out|\\.next)|dev/(web|phone)/(dist|android|ios))/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};

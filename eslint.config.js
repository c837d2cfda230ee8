import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A server module imports only from the layers before its own. One that is not listed imports none, and none imports it. */
const moduleLayers = [
  ['audit', 'crashes', 'health', 'invariants', 'ledger', 'notifications', 'people', 'recitation'],
  ['auth', 'broadcasts', 'family', 'faq', 'files', 'travel-facts', 'videos', 'wallet'],
  ['articles', 'catalog', 'documents', 'payments'],
  ['orders'],
  ['accounts', 'checkout', 'groups', 'partner-console', 'schedule', 'shared-documents', 'support', 'vouchers'],
  ['departures', 'finance', 'payouts', 'reports', 'staff'],
  ['trips'],
  ['admin', 'partners', 'privacy'],
];

/** An area of the app imports only those before it, and the files at the top of `hooks` and `lib`, which import no area. */
const appAreas = [
  'ui',
  'account',
  'browse',
  'order',
  'support',
  'umrah',
  'trip',
  'console',
  'console/partner',
  'console/admin',
  'shell',
];

/** What each of the app's folders never imports. */
const foldersAbove = { components: 'app', hooks: 'app|components', lib: 'app|components|hooks' };

const tooling = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'The product never imports its tooling. An entry point hands stand-ins in.',
};
const otherApps = {
  regex: '^@sesafar/(server|mobile)|\\.\\./(apps|server|mobile)/',
  message: 'Share code through packages/.',
};
const paper = { regex: '^react-native-paper', message: 'Use the kit in components/ui.' };
const unwrapped = {
  regex: '^react-native$',
  importNames: ['Alert', 'KeyboardAvoidingView', 'Modal'],
  message: "Use the kit's ConfirmDialog, AboveKeyboard or Layer, which behave alike on every platform.",
};
const restrictImports = (...more) => ({
  'no-restricted-imports': ['error', { patterns: [tooling, otherApps, ...more] }],
});

const layerRules = moduleLayers.map((layer, height) => ({
  files: (height === 0 ? ['*'] : layer).map((name) => `apps/server/src/modules/${name}/**`),
  rules: restrictImports({
    regex: `^\\.\\./(?!(${['\\.\\.', ...moduleLayers.slice(0, height).flat()].join('|')})/)`,
    message: 'Server modules import one way: see moduleLayers in eslint.config.js.',
  }),
}));

const upwards = (folder) => ({
  regex: `^@/(${foldersAbove[folder]})/`,
  message: 'Components import hooks, hooks import lib and stores, and never the other way.',
});

const areaRules = Object.keys(foldersAbove).flatMap((folder) =>
  ['', ...appAreas].map((area, place) => {
    const later = appAreas.slice(place);
    const inside = later.map((name) => (area ? name.replace(`${area}/`, '') : name));
    return {
      files: [`apps/mobile/${folder}/${area && `${area}/`}**`],
      rules: restrictImports(
        ...(folder === 'components' && area === 'ui' ? [] : [paper, unwrapped]),
        upwards(folder),
        { regex: '^\\.\\./', message: 'Import from another folder with @/.' },
        {
          regex: `^(@/(components|hooks|lib)/(${later.join('|')})|\\./(${inside.join('|')}))(/|$)`,
          caseSensitive: true,
          message: "The app's areas import one way: see appAreas in eslint.config.js.",
        },
      ),
    };
  }),
);

const notInProduct = [
  {
    selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
    message: 'The product never asks whether it runs in development.',
  },
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in @sesafar/design-tokens.' },
];
const localTime = {
  selector:
    'CallExpression:matches([callee.name=dayjs], [callee.property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes)|toLocale(Date|Time)String)$/])',
  message: "A phone's JavaScript keeps its old time zone after a flight. Use lib/device-zone.ts, or dayjs.utc.",
};

const NOT_ON_PHONES = 'A phone does not have this, though Jest or the browser does.';
const notOnPhones = {
  globals: [
    'crypto',
    'document',
    'history',
    'indexedDB',
    'localStorage',
    'location',
    'navigator',
    'sessionStorage',
    'window',
  ],
  methods: ['groupBy', 'isWellFormed', 'throwIfAborted', 'toSorted', 'toWellFormed'],
  statics: {
    AbortSignal: ['abort', 'any', 'timeout'],
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Promise: ['try', 'withResolvers'],
  },
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.expo',
    '{apps/mobile,dev/app}/{android,ios}',
    '.data',
    'test-results',
    'screenshots',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['apps/**', 'packages/**'],
    rules: {
      ...restrictImports(),
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...notInProduct],
    },
  },
  layerRules,
  {
    files: ['apps/mobile/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['apps/mobile/**'], rules: restrictImports(paper, unwrapped) },
  { files: ['apps/mobile/{contexts,stores}/**'], rules: restrictImports(paper, unwrapped, upwards('lib')) },
  areaRules,
  {
    files: ['apps/mobile/**', 'dev/app/**', 'packages/{companion,contract,design-tokens,rules}/src/**'],
    ignores: ['**/*.test.ts', '**/*.web.tsx', 'apps/mobile/platform/browser/**', '**/use-document-title.ts'],
    rules: {
      'no-restricted-syntax': ['error', ...notInProduct, localTime],
      'no-restricted-globals': ['error', ...notOnPhones.globals.map((name) => ({ name, message: NOT_ON_PHONES }))],
      'no-restricted-properties': [
        'error',
        ...notOnPhones.methods.map((property) => ({ property, message: NOT_ON_PHONES })),
        ...Object.entries(notOnPhones.statics).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: NOT_ON_PHONES })),
        ),
      ],
    },
  },
  { files: ['packages/design-tokens/**'], rules: { 'no-restricted-syntax': 'off' } },
  // Metro finds assets through `require`, and Jest's mocks and CommonJS configs have no other way to import.
  {
    files: ['apps/mobile/**', 'dev/app/**', 'test/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/**', '**/*.test.{ts,tsx}'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);

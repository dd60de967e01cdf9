import js from '@eslint/js'
import react from 'eslint-plugin-react'
import hooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const forbid = (...folders) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ regex: `^(\\.\\./)+(${folders.join('|')})/` }] }
  ]
})
const TESTS = ['**/*.test.js', '**/testing.js', '**/testing/**']

export default [
  {
    ignores: [
      '**/dist/',
      'app/build/',
      'app/android/',
      'app/ios/',
      'data/',
      '.cache/'
    ]
  },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' }
      ],
      'no-var': 'error',
      'prefer-const': 'error'
    }
  },
  {
    ignores: ['protocol/**', 'player/**', 'app/**'],
    languageOptions: { globals: globals.nodeBuiltin }
  },
  { files: TESTS, languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['protocol/**'],
    languageOptions: { globals: globals['shared-node-browser'] }
  },
  {
    files: ['player/**'],
    languageOptions: {
      globals: { ...globals.browser, ...globals.audioWorklet }
    }
  },
  // These hand functions to the browser to run.
  {
    files: ['tests/**', '.ci/tests/**', 'bench/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals.browser,
        ...globals.node,
        ...globals.jest,
        __DEV__: 'readonly'
      }
    },
    rules: {
      ...hooks.configs.recommended.rules,
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error'
    }
  },
  // Each part imports only protocol/.
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: forbid('app', 'camera', 'cli')
  },
  {
    files: ['camera/**'],
    ignores: TESTS,
    rules: forbid('app', 'server', 'cli')
  },
  {
    files: ['protocol/**'],
    ignores: TESTS,
    rules: forbid('app', 'server', 'camera', 'cli', 'player')
  }
]

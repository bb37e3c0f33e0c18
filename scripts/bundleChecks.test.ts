import {MAX_BYTECODE_BYTES, findViolations} from './bundleChecks';

const validBundle = {
  modulePaths: ['index.js', 'node_modules/library/dev/index.js'],
  code: 'var hint = "Enter an email like name@example.com.";',
  bytecodeBytes: MAX_BYTECODE_BYTES,
};

it('accepts a bundle of app and library code at the size limit', () => {
  expect(findViolations(validBundle)).toEqual([]);
});

it.each(['dev/testLogins.ts', 'node_modules/react-native-web/dist/index.js'])(
  'rejects the module %s',
  modulePath => {
    expect(findViolations({...validBundle, modulePaths: [modulePath]})).toEqual(
      [`contains module ${modulePath}`],
    );
  },
);

it('rejects a test login', () => {
  const code = 'var email = "fan@example.com";';

  expect(findViolations({...validBundle, code})).toEqual([
    'contains test login fan@example.com',
  ]);
});

it('rejects a test card', () => {
  const code = 'var cardNumber = "4242 4242 4242 4242";';

  expect(findViolations({...validBundle, code})).toEqual([
    'contains test card 4242 4242 4242 4242',
  ]);
});

it('accepts time zone data that contains the digits of a test card', () => {
  const code = 'var zone = "60 50|01213142424242424242424242|-1UQF0";';

  expect(findViolations({...validBundle, code})).toEqual([]);
});

it('rejects bytecode over the size limit', () => {
  expect(findViolations({...validBundle, bytecodeBytes: 6_000_001})).toEqual([
    'bytecodeBytes 6000001 exceeds 6000000',
  ]);
});

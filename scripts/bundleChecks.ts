export const MAX_BYTECODE_BYTES = 6_000_000;

const FORBIDDEN_MODULE_PATTERNS = [
  /^(dev|e2e|bench|server)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

// Every test login is at example.com. The email fields' hints are not logins.
const TEST_LOGIN_PATTERN = /\b(?!(?:you|name)@)[\w.+-]+@example\.com\b/g;
const TEST_CARD_PATTERN = /\b4242 ?4242 ?4242 ?4242\b/g;

export interface ReleaseBundle {
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
  code: string;
  bytecodeBytes: number;
}

/** Returns one message for each reason not to release the bundle. */
export function findViolations(bundle: ReleaseBundle): string[] {
  const forbiddenModules = bundle.modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
  const testLogins = new Set(bundle.code.match(TEST_LOGIN_PATTERN));
  const testCards = new Set(bundle.code.match(TEST_CARD_PATTERN));

  const violations = [
    ...forbiddenModules.map(modulePath => `contains module ${modulePath}`),
    ...[...testLogins].map(email => `contains test login ${email}`),
    ...[...testCards].map(cardNumber => `contains test card ${cardNumber}`),
  ];
  if (bundle.bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `bytecodeBytes ${bundle.bytecodeBytes} exceeds ${MAX_BYTECODE_BYTES}`,
    );
  }
  return violations;
}

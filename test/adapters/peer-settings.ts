/** These tests have no default addresses, so they reach only the servers that they are pointed at. */
export function setting(name: string) {
  const value = process.env[name];
  if (!value) throw new Error(`Set ${name}: test/adapters/README.md says how to start the servers.`);
  return value;
}

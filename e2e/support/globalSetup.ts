import {startScratchStack} from '../../dev/stack/startScratchStack';

export default async function startStack(): Promise<() => Promise<void>> {
  const {stop, ...addresses} = await startScratchStack('development');
  // Workers inherit the environment, and the stack fixture reads this variable.
  process.env.STACK_ADDRESSES = JSON.stringify(addresses);
  return stop;
}

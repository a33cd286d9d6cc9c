import { setSuspended } from '../../services/support/accounts.js';
import * as inputs from '../inputs.js';

const changeTo = (suspended, { done, needless }) => ({
  declare: (command) =>
    command
      .argument('<account>', 'its email address or id', inputs.account)
      .addOption(inputs.noteOption()),
  async run({ ctx, input: { account, note }, operator, terminal }) {
    const { id, changed } = await setSuspended(ctx, { operator, note }, account, suspended);
    await terminal.say(`Account ${id} ${changed ? done : needless}.`);
  },
});

export default [
  {
    name: 'accounts suspend',
    summary: 'Sign an account out everywhere and refuse its sign-ins',
    ...changeTo(true, { done: 'is suspended and signed out', needless: 'was already suspended' }),
  },
  {
    name: 'accounts restore',
    summary: 'Let a suspended account sign in again',
    ...changeTo(false, { done: 'is restored', needless: 'was not suspended' }),
  },
];

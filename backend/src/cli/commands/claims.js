import { releasePlate } from '../../services/support/claims.js';
import * as inputs from '../inputs.js';

export default [
  {
    name: 'claims release',
    summary: 'Free a plate; its holder keeps their records, and its conversations close',
    declare: (command) =>
      command
        .argument('<plate>', 'in quotes if it has spaces', inputs.plate)
        .requiredOption('--country <XX>', "the plate's country", inputs.country)
        .addOption(inputs.noteOption()),
    async run({ ctx, input: { plate, country, note }, operator, terminal }) {
      const holderId = await releasePlate(ctx, { operator, note }, { plate, country });
      await terminal.say(`Released ${country} ${plate} from account ${holderId}.`);
    },
  },
];

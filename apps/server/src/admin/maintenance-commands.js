import { z } from 'zod';
import { rotateKeys } from '../common/encryption/rotate-keys.js';

const DEFAULT_PAUSE_MINUTES = 120;
const MAX_PAUSE_MINUTES = 24 * 60;

export const MAINTENANCE_COMMANDS = [
  {
    name: 'rotate-keys',
    usage: '',
    schema: z.object({}),
    async run(_input, { database, keyring }) {
      const valueCount = await rotateKeys(database, keyring);
      return `Re-encrypted ${valueCount} values. Only the key "${keyring.primaryKey.id}" is needed now.`;
    },
  },
  {
    name: 'pause-purge',
    usage: '[--minutes N]',
    schema: z.object({
      minutes: z.coerce.number().int().min(1).max(MAX_PAUSE_MINUTES).default(DEFAULT_PAUSE_MINUTES),
    }),
    // The pause expires, so that a failed backup cannot keep deleted users' files.
    async run({ minutes }, { database }) {
      const [{ endsAt }] = await database('purge_pauses').insert(
        { endsAt: database.raw('now() + make_interval(mins => ?)', [minutes]) },
        'endsAt',
      );
      return `Deleted files stay in the store until ${endsAt.toISOString()} or resume-purge.`;
    },
  },
  {
    name: 'resume-purge',
    usage: '',
    schema: z.object({}),
    async run(_input, { database }) {
      await database('purge_pauses').delete();
      return 'Deleted files are purged again.';
    },
  },
];

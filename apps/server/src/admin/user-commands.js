import { parseApplicationReference } from '@mizalla/rules/reference-fields';
import { emailCodeSchema } from '@mizalla/rules/schemas';
import { createFieldSchema } from '@mizalla/rules/validation';
import { z } from 'zod';
import { OperatorError } from '../common/operator-error.js';

const EMAIL_ARGUMENT = { usage: 'EMAIL', positional: 'email', schema: emailCodeSchema };

export const USER_COMMANDS = [
  {
    name: 'grant-reviewer',
    ...EMAIL_ARGUMENT,
    async run({ email }, { users }) {
      const user = await users.findOrCreateUser(email);
      await users.setRole(user.id, 'reviewer');
      return `${email} is a reviewer.`;
    },
  },
  {
    name: 'revoke-reviewer',
    ...EMAIL_ARGUMENT,
    async run({ email }, { users }) {
      const user = await users.findUserByEmail(email);
      if (!user) throw new OperatorError(`No account has the address ${email}.`);
      await users.setRole(user.id, 'applicant');
      return `${email} is not a reviewer.`;
    },
  },
  {
    name: 'list-reviewers',
    usage: '',
    schema: z.object({}),
    async run(_input, { database, users }) {
      const rows = await database('users').where({ role: 'reviewer' }).orderBy('createdAt');
      return (
        rows.map((row) => `${row.id}\t${users.presentUser(row).email}`).join('\n') ||
        'No reviewers.'
      );
    },
  },
  {
    name: 'clear-sign-in-limits',
    ...EMAIL_ARGUMENT,
    async run({ email }, { rateLimits }) {
      await rateLimits.clearCounts(email);
      return `Cleared the sign-in counts of ${email}.`;
    },
  },
  {
    name: 'list-review-accesses',
    usage: 'REFERENCE',
    positional: 'reference',
    schema: z.object({ reference: createFieldSchema(parseApplicationReference) }),
    async run({ reference }, { database, users }) {
      const application = await database('applications').where({ reference }).first('id');
      if (!application) throw new OperatorError(`No application has the reference ${reference}.`);
      const rows = await database('review_accesses')
        .leftJoin('users', 'users.id', 'reviewerId')
        .where({ applicationId: application.id })
        .select('openedAt', 'users.*')
        .orderBy('openedAt');
      const lines = rows.map((row) => {
        const reviewer = row.id ? users.presentUser(row).email : '(deleted account)';
        return `${row.openedAt.toISOString()}\t${reviewer}`;
      });
      return lines.join('\n') || `No reviewer has opened ${reference}.`;
    },
  },
];

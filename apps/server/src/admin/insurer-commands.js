import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { idSchema, insurerSchema } from '@mizalla/rules/schemas';
import { z } from 'zod';
import { OperatorError } from '../common/operator-error.js';
import { createInsurer, prepareLogo } from '../insurers/insurer-records.js';

const insurerOptionsSchema = z.object({
  name: insurerSchema.shape.name,
  phone: insurerSchema.shape.supportPhone,
  email: insurerSchema.shape.supportEmail,
  logo: z.string().min(1).optional(),
});

async function readLogo(logoPath) {
  // npm runs the command in the repository root, and INIT_CWD is where it was typed.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', logoPath);
  try {
    return await prepareLogo(await readFile(absolutePath));
  } catch (error) {
    throw new OperatorError(`Cannot read --logo ${absolutePath} as an image: ${error.message}`);
  }
}

async function convertToColumns({ name, phone, email, logo }) {
  return { name, supportPhone: phone, supportEmail: email, logo: logo && (await readLogo(logo)) };
}

export const INSURER_COMMANDS = [
  {
    name: 'add-insurer',
    usage: '--name NAME --phone PHONE --email EMAIL [--logo FILE]',
    schema: insurerOptionsSchema,
    async run(options, { database }) {
      return `Added insurer ${await createInsurer(database, await convertToColumns(options))}`;
    },
  },
  {
    name: 'edit-insurer',
    usage: 'ID [--name NAME] [--phone PHONE] [--email EMAIL] [--logo FILE]',
    positional: 'id',
    schema: insurerOptionsSchema.partial().extend({ id: idSchema }),
    async run({ id, ...options }, { database }) {
      if (Object.keys(options).length === 0) {
        throw new OperatorError('Pass at least one of --name, --phone, --email and --logo.');
      }
      const updatedCount = await database('insurers')
        .where({ id })
        .update(await convertToColumns(options));
      if (updatedCount === 0) throw new OperatorError(`No insurer has the id ${id}.`);
      return `Updated insurer ${id}`;
    },
  },
  {
    name: 'list-insurers',
    usage: '',
    schema: z.object({}),
    async run(_input, { database }) {
      const rows = await database('insurers').orderBy('createdAt');
      const lines = rows.map(({ id, name, supportPhone, supportEmail, logo }) =>
        [id, supportPhone, supportEmail, logo ? 'logo' : 'no logo', name].join('\t'),
      );
      return lines.join('\n') || 'No insurers.';
    },
  },
];

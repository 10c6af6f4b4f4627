import {
  acceptInput,
  type AnyCommand,
  assertAllowed,
  COMMAND_NAMES,
  commandNamed,
  type EditResult,
  invalid,
  isCommandName,
  madeAt,
  type Parsed,
  parseInput,
  type Endpoints,
  Refusal,
} from '@chores/core';
import { z } from 'zod';
import { inputOf, type Router } from '../middleware/router';
import { asMember, authenticate, bearerToken, type Member } from '../middleware/session';
import { digest } from '../secrets';
import type { Services } from '../services';
import { runWrite, type WriteRequest } from '../write/request';

type QueuedEdit = Parsed<Endpoints['sendEdits']>['body']['edits'][number];

const running = (command: AnyCommand, input: unknown): Pick<WriteRequest, 'reads' | 'apply'> => ({
  reads: command.reads?.(input),
  apply: ({ family }, moment) => command.apply(family, input, moment),
});

/** The request that an edit would be on its own route, so that one key serves both ways. */
function asRequest({ method, path }: AnyCommand, { id, body, query }: QueuedEdit['input']): string {
  const search = new URLSearchParams(query as Record<string, string> | undefined).toString();
  const text = JSON.stringify(body ?? (method === 'POST' ? {} : undefined)) ?? '';
  return `${method} ${path.replace(':id', String(id))}${search && `?${search}`} ${text}`;
}

const timed = z.object({ at: madeAt.optional() });

async function send(services: Services, member: Member, edit: QueuedEdit): Promise<EditResult> {
  try {
    if (!isCommandName(edit.name)) throw invalid({ name: 'This server knows no such edit.' });
    const command = commandNamed(edit.name);
    assertAllowed(command, member.actor);
    const input = acceptInput(command, edit.input);
    const { status, body } = await runWrite(services, {
      ...running(command, input),
      endpoint: command,
      member,
      input,
      key: edit.key,
      madeAt: parseInput(timed, edit).at,
      requestHash: digest(asRequest(command, edit.input)),
    });
    const answer = JSON.parse(body) as Pick<EditResult, 'error'>;
    return status === 200 ? { status, answer } : { status, error: answer.error };
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, error: error.details };
    throw error;
  }
}

/** The edits behind such a result have to wait for the sender, or for the subscription. */
const holdsUpTheRest = ({ status, error }: EditResult) =>
  status === 401 || status === 402 || ['edit_conflict', 'no_family'].includes(error?.code ?? '');

/** Every command of core is a route, and a backlog of them can come in one request. */
export function commandRoutes(router: Router): void {
  for (const name of COMMAND_NAMES) {
    router.changing(name, (input) => running(commandNamed(name), input));
  }

  router.raw('sendEdits', async (call) => {
    const member = asMember(await authenticate(call, bearerToken(call.request)));
    const results: EditResult[] = [];
    for (const edit of inputOf('sendEdits', call.request).body.edits) {
      const result = await send(call, member, edit);
      results.push(result);
      if (holdsUpTheRest(result)) break;
    }
    return JSON.stringify({ results });
  });
}

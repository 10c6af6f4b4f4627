import { endpoints, LIMITS } from '@chores/core';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../server/test/support';
import { linkCareApp } from '../../server/test/support/careApp';
import { createScene, sampleOf } from '../../server/test/support/routes';

const server = await startTestServer();
afterAll(() => server.close());
const stage = { url: server.url, db: server.services.database.db, now: () => server.clock.now() };
const shared = await createScene(stage);

const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
const DEEP_OBJECT = '{"a":'.repeat(9000) + '1' + '}'.repeat(9000);
const TEXTS = ['a\u0000b', '\ud800', 'x'.repeat(20_000), "' or 1=1 --", '', '__proto__'];
const DATES = ['2027-02-30', '0000-01-01', '9999-12-31', '2027-13-01T25:61:00Z', '24:00'];
const NUMBERS = ['-1', '0.5', '2147483648', '9007199254740991', '1e999', '-1e308'];

/** JSON texts. No field that has a type takes the first list; the second may be valid somewhere. */
const NEVER_VALID = [DEEP, DEEP_OBJECT];
const ODD = [
  ...[...TEXTS, ...DATES].map((text) => JSON.stringify(text)),
  ...NUMBERS,
  'null',
  'true',
  '[]',
  '{}',
];

/** The path of every field in a schema, with the field's own schema. */
function fieldsOf(schema, path = []) {
  const inner = [
    ...Object.entries(schema.properties ?? {}),
    ...(schema.items ? [[0, schema.items]] : []),
  ];
  return [
    ...(schema.anyOf ?? []).flatMap((one) => fieldsOf(one, path)),
    ...inner.flatMap(([key, one]) => [
      { path: [...path, key], schema: one },
      ...fieldsOf(one, [...path, key]),
    ]),
  ];
}

const fieldsIn = (schema) => (schema ? fieldsOf(z.toJSONSchema(schema, { io: 'input' })) : []);

function withField(value, [key, ...rest], json) {
  const set = (node, key, rest) => {
    const copy = typeof key === 'number' ? [...(node ?? [])] : { ...node };
    copy[key] = rest.length > 0 ? set(copy[key], rest[0], rest.slice(1)) : '<field>';
    return copy;
  };
  return JSON.stringify(set(value, key, rest)).replace('"<field>"', () => json);
}

/** Every way of spoiling a valid input. `refused` is set where no route could accept the result. */
function* spoilers({ path, body, query }) {
  for (const id of path.includes(':id') ? ['x', '%00', '%ED%A0%80', '%', 'a'.repeat(5000)] : []) {
    yield { label: `id ${id}`, refused: true, spoil: () => ({ id }) };
  }
  for (const {
    path: [field],
    schema,
  } of fieldsIn(query)) {
    const values = [...TEXTS, ...DATES, ...NUMBERS].map((one) => one.slice(0, 5000));
    for (const search of [
      ...values.map((one) => new URLSearchParams({ [field]: one })),
      `${field}=1&${field}=2`,
    ]) {
      const refused = schema.format === 'date' || `${search}`.includes('%00');
      yield { label: `query ${search}`, refused, spoil: () => ({ search: `?${search}` }) };
    }
  }
  if (!body) return;
  const tooLarge = JSON.stringify({ note: 'x'.repeat(LIMITS.requestBytes) });
  for (const text of ['{', '"text"', '[]', '\u0000', '{"__proto__":{"a":1}}', DEEP, tooLarge]) {
    yield { label: `body ${text}`, refused: true, spoil: () => ({ text }) };
  }
  for (const { path: field, schema } of fieldsIn(body)) {
    for (const json of [...NEVER_VALID, ...ODD]) {
      const isImpossibleDate =
        /"format":"date/.test(JSON.stringify(schema)) && DATES.includes(json.slice(1, -1));
      yield {
        label: `${field.join('.')} = ${json}`,
        refused: json === DEEP || isImpossibleDate,
        spoil: (input) => ({ text: withField(input.body, field, json) }),
      };
    }
  }
}

async function send({ method, path }, { token }, input, { id = input.id, search = '', text }) {
  const response = await fetch(server.url + path.replace(':id', () => id) + search, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: text ?? (input.body && JSON.stringify(input.body)),
  });
  return { status: response.status, error: (await response.json()).error };
}

test.each(Object.entries(endpoints))('%s refuses malformed input', async (name, endpoint) => {
  const sample = sampleOf(name);
  const countsGuesses = ['nothing', 'account'].includes(endpoint.needs);
  const wrong = [];
  let scene = sample.ends ? await createScene(stage) : shared;
  let input;
  for (const { label, refused, spoil } of spoilers(endpoint)) {
    if (countsGuesses) await server.sql('delete from guesses');
    input ??= await sample.input(scene);
    const { status, error } = await send(endpoint, scene[sample.by], input, spoil(input));
    const isFine = status === 200 ? !refused : status < 500 && error?.message;
    if (!isFine) wrong.push(`${status} for ${label.slice(0, 80)}`);
    if (status !== 200) continue;
    input = undefined;
    if (sample.ends) scene = await createScene(stage);
  }
  expect(wrong).toEqual([]);
});

test('a care app’s unusable post gets 200, so that its queue moves on', async () => {
  const { secret, send: post } = await linkCareApp(shared.owner, shared.child);
  const point = { lat: 52.5, lon: 13.4, timestamp: 1_799_000_000, accuracy: 5 };
  for (const field of [...Object.keys(point), 'location', 'alarm']) {
    for (const value of [...TEXTS, ...DATES, ...NUMBERS]) {
      expect(await post({ ...point, [field]: value }), `${field} = ${value.slice(0, 30)}`).toBe(
        200,
      );
    }
  }
  const ownTracks = { _type: 'location', lat: 52.5, lon: 13.4, tst: 1_799_000_000, acc: 5 };
  for (const field of Object.keys(ownTracks)) {
    for (const json of [...NEVER_VALID, ...ODD]) {
      const response = await fetch(`${server.url}/care/owntracks`, {
        method: 'POST',
        headers: { authorization: `Basic ${btoa(`child:${secret}`)}` },
        body: withField(ownTracks, [field], json),
      });
      expect(await response.json(), `${field} = ${json.slice(0, 30)}`).toEqual([]);
    }
  }
});

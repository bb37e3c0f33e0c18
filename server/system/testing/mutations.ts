import {resolveSchema} from './operations.js';

interface Mutation {
  location: string;
  value: unknown;
  /** Whether the schema forbids the value. If not, it is only unusual. */
  isInvalid: boolean;
}

const UNUSUAL_TEXTS = ['\0', "'; --", '-1', '1e999', 'x'.repeat(3000)];
const EXTREME_INSTANTS = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const EXTREME_NUMBERS = [-1, 0, 2 ** 31, Number.MAX_SAFE_INTEGER];

/** A query or path carries only text, so other JSON types do not apply to it. */
function listInvalidValues(schema, isJson: boolean): unknown[] {
  const types = [schema.type].flat();
  const values = [];
  if (isJson) {
    values.push(types.includes('string') ? 7 : 'text');
    values.push(types.includes('array') ? {} : []);
    values.push(...(types.includes('null') ? [] : [null]));
  } else if (!types.includes('string')) {
    values.push('text');
  }
  if (schema.pattern || schema.format || schema.enum) {
    values.push('not valid');
  }
  if (schema.maxLength) {
    values.push('x'.repeat(schema.maxLength + 1));
  }
  if (schema.minimum !== undefined) {
    values.push(schema.minimum - 1);
  }
  if (schema.maximum !== undefined) {
    values.push(schema.maximum + 1);
  }
  if (types.includes('integer')) {
    values.push(1.5);
  }
  if (schema.maxItems) {
    values.push(Array(schema.maxItems + 1).fill({}));
  }
  return values;
}

function listUnusualValues(schema, isJson: boolean): unknown[] {
  if (schema.format === 'date-time') {
    return EXTREME_INSTANTS;
  }
  if ([schema.type].flat().includes('string')) {
    return isJson ? [...UNUSUAL_TEXTS, '\uD800'] : UNUSUAL_TEXTS;
  }
  return schema.type === 'integer' ? EXTREME_NUMBERS : [];
}

function listPropertyMutations(schema, value, isJson: boolean): Mutation[] {
  return Object.entries(schema.properties ?? {}).flatMap(
    ([name, propertySchema]) => {
      const omissions = schema.required?.includes(name)
        ? [{location: '', value: undefined, isInvalid: true}]
        : [];
      return [
        ...omissions,
        ...listMutations(propertySchema, value?.[name], isJson),
      ].map(mutation => ({
        ...mutation,
        location: `.${name}${mutation.location}`,
        value: {...value, [name]: mutation.value},
      }));
    },
  );
}

/** An item that is `anyOf` several schemas may be refused on its own, in a 200. */
function listItemMutations({items}, value): Mutation[] {
  return listMutations(items.anyOf?.[0] ?? items, value[0], true).map(
    mutation => ({
      location: `[0]${mutation.location}`,
      value: [mutation.value],
      isInvalid: mutation.isInvalid && !items.anyOf,
    }),
  );
}

/** Lists copies of a valid `value`, each with one part replaced or removed. */
export function listMutations(reference, value, isJson: boolean): Mutation[] {
  const schema = resolveSchema(reference);
  if (!isJson && schema.type === 'object') {
    return listPropertyMutations(schema, value, false);
  }
  const createMutations = (values: unknown[], isInvalid: boolean) =>
    values.map(newValue => ({
      location: ` = ${JSON.stringify(newValue).slice(0, 30)}`,
      value: newValue,
      isInvalid,
    }));
  return [
    ...createMutations(listInvalidValues(schema, isJson), true),
    ...createMutations(listUnusualValues(schema, isJson), false),
    ...listPropertyMutations(schema, value, true),
    ...(schema.items ? listItemMutations(schema, value) : []),
  ];
}

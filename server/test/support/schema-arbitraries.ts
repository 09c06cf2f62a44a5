import { readFileSync } from 'node:fs';
import fc from 'fast-check';

export const OPENAPI_DOCUMENT = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

const SPECIAL_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  '\'"\\%_',
  '<b>&\r\n',
  'Ёж 😀',
  '__proto__',
];

/** Addresses are fixed, so that no generated value names a host other than loopback. */
const VALUES_BY_FORMAT = {
  email: ['ada@example.test', "O'Neil+tag@EXAMPLE.test"],
  uri: ['http://127.0.0.1/', 'http://127.0.0.1/ё?\0', 'http://127.0.0.1/\ud83d'],
  date: ['2027-01-31', '2028-02-29', '2099-03-02', '1900-01-01', '2999-12-31', '0000-01-01'],
  'date-time': [
    '2027-03-14T09:30:00Z',
    '2027-03-14T10:30:00.123456789-05:00',
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
    '9999-12-31T23:59:59-23:59',
  ],
};

const INVALID_VALUES = [
  ...SPECIAL_TEXTS,
  ...[null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], {}, { id: {} }],
  ...['2027-02-30', '24:00', 'a'.repeat(20_001)],
];

/** Builds fast-check arbitraries from OpenAPI and JSON schemas. */
export class SchemaArbitraries {
  /** The ids and field values of `records` recur in the output, so that requests pass access checks. */
  constructor(records, { hasInvalidValues }) {
    this.records = records;
    this.hasInvalidValues = hasInvalidValues;
  }

  buildValue(schema, fieldName) {
    const knownValues = this.records.flatMap(record =>
      fieldName in record ? [record[fieldName]] : [],
    );
    const weightedValues = [
      [knownValues, 8],
      [schema.nullable ? [null] : [], 2],
      [this.hasInvalidValues ? INVALID_VALUES : [], 2],
    ];
    return fc.oneof(
      { arbitrary: this.buildValidValue(schema), weight: 8 },
      ...weightedValues
        .filter(([values]) => values.length > 0)
        .map(([values, weight]) => ({ arbitrary: fc.constantFrom(...values), weight })),
    );
  }

  buildValidValue(schema) {
    if (schema.$ref) {
      return this.buildValidValue(
        OPENAPI_DOCUMENT.components.schemas[schema.$ref.split('/').pop()],
      );
    }
    const variants = schema.oneOf ?? schema.anyOf ?? schema.allOf;
    if (variants && !schema.type) {
      return fc.oneof(...variants.map(variant => this.buildValidValue(variant)));
    }
    if (schema.enum || 'const' in schema) {
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    }
    switch (schema.type) {
      case 'object':
        return this.buildObject(schema);
      case 'array':
        return fc.array(this.buildValue(schema.items), {
          minLength: schema.minItems,
          maxLength: 4,
        });
      case 'null':
        return fc.constant(null);
      case 'boolean':
        return fc.boolean();
      case 'integer':
        return buildInteger(schema);
      case 'number':
        return fc.double({ min: schema.minimum, max: schema.maximum, noNaN: true });
      case 'string':
        return this.buildString(schema);
      default:
        throw new Error(`Unsupported schema ${JSON.stringify(schema)}`);
    }
  }

  /** Most objects have few optional fields, because one refused field hides the effects of the others. */
  buildObject({ properties = {}, required = [] }) {
    const names = Object.keys(properties);
    const values = fc.record(
      Object.fromEntries(names.map(name => [name, this.buildValue(properties[name], name)])),
    );
    const fewNames = fc.subarray(names, { maxLength: Math.min(names.length, 3) });
    return fc
      .tuple(values, fc.oneof(fewNames, fewNames, fc.subarray(names)))
      .map(([record, includedNames]) =>
        Object.fromEntries([...required, ...includedNames].map(name => [name, record[name]])),
      );
  }

  buildString({ format, pattern, maxLength = 100 }) {
    if (format === 'uuid') {
      return fc.oneof(fc.uuid(), fc.constantFrom(...this.records.map(record => record.id)));
    }
    if (format in VALUES_BY_FORMAT) {
      return fc.constantFrom(...VALUES_BY_FORMAT[format]);
    }
    if (pattern) {
      return fc.stringMatching(new RegExp(pattern));
    }
    return fc.oneof(
      fc.string({ unit: 'binary', maxLength }),
      fc.constantFrom(...SPECIAL_TEXTS, 'я'.repeat(maxLength)),
    );
  }
}

function buildInteger({ minimum = Number.MIN_SAFE_INTEGER, maximum = Number.MAX_SAFE_INTEGER }) {
  return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum }));
}
